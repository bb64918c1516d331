import type { PermissionStatus } from '../../services/permissionService';

export interface PermissionAdapter {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  /** For a permission that is not managed on the app's own page in the system settings. */
  openSettings?(): Promise<void>;
}
