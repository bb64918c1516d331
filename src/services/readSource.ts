import { applyTimeout } from '../utils/timeout';
import type { Permission, PermissionService } from './permissionService';

export const SOURCE_TIMEOUT_MS = 6000;

/** Resolves to no items unless `permission` is granted, and rejects when the device does not answer in time. */
export function readPermittedItems<Item>(
  permissions: PermissionService,
  permission: Permission,
  listItems: () => Promise<Item[]>,
): Promise<Item[]> {
  const items = permissions.getStatus(permission).then((status) => (status === 'granted' ? listItems() : []));
  return applyTimeout(items, SOURCE_TIMEOUT_MS);
}
