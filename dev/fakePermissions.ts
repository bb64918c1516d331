import type { Permission, PermissionService, PermissionStatus } from '../src/services/permissionService';
import { hasSampleData, type DevEnvironment } from './environment';

export interface FakePermissions extends PermissionService {
  /** Overrides the scenario's status. */
  statuses: Partial<Record<Permission, PermissionStatus>>;
}

const STATUSES_KEY = 'dev:permissions';

/** A request is granted unless the failure mode of `permissions` is `deny`. Opening settings grants too. */
export function createFakePermissions(environment: DevEnvironment): FakePermissions {
  // In a browser an answer outlasts a reload, as it outlasts a relaunch on a phone.
  const storage = typeof document === 'undefined' ? null : localStorage;
  const statuses = JSON.parse(storage?.getItem(STATUSES_KEY) ?? '{}') as FakePermissions['statuses'];
  const sampleStatus = environment.scenario === 'denied' ? 'denied' : 'granted';
  const getStatus = async (permission: Permission) =>
    statuses[permission] ?? (hasSampleData(environment) ? sampleStatus : 'undetermined');

  function setStatus(permission: Permission, status: PermissionStatus): void {
    statuses[permission] = status;
    storage?.setItem(STATUSES_KEY, JSON.stringify(statuses));
  }

  return {
    statuses,
    getStatus,
    async request(permission) {
      if ((await getStatus(permission)) === 'undetermined') {
        setStatus(permission, environment.failureModes.permissions === 'deny' ? 'denied' : 'granted');
      }
      return getStatus(permission);
    },
    async openSettings(permission) {
      setStatus(permission, 'granted');
    },
  };
}
