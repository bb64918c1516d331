import type { PermissionAdapter } from '../permissions/permissionAdapter';

export const healthPermission: PermissionAdapter = {
  getStatus: async () => 'unavailable',
  request: async () => 'unavailable',
};
