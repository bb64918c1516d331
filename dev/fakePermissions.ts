import type { Permission, PermissionService, PermissionStatus } from '../src/services/permissionService';
import { hasSampleData, type DevEnvironment } from './environment';

export interface FakePermissions extends PermissionService {
  /** Overrides the scenario's status. */
  statuses: Partial<Record<Permission, PermissionStatus>>;
}

/** A request is granted unless the failure mode of `permissions` is `deny`. Opening settings grants too. */
export function createFakePermissions(environment: DevEnvironment): FakePermissions {
  const statuses: FakePermissions['statuses'] = {};
  const sampleStatus = environment.scenario === 'denied' ? 'denied' : 'granted';
  const getStatus = async (permission: Permission) =>
    statuses[permission] ?? (hasSampleData(environment) ? sampleStatus : 'undetermined');
  return {
    statuses,
    getStatus,
    async request(permission) {
      if ((await getStatus(permission)) === 'undetermined') {
        statuses[permission] = environment.failureModes.permissions === 'deny' ? 'denied' : 'granted';
      }
      return getStatus(permission);
    },
    async openSettings(permission) {
      statuses[permission] = 'granted';
    },
  };
}
