import type { PermissionService } from '../../services/permissionService';

export function createDevicePermissions(): PermissionService {
  return {
    getStatus: async () => 'unavailable',
    request: async () => 'unavailable',
    openSettings: async () => undefined,
  };
}
