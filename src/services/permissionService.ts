export const PERMISSIONS = [
  'calendar',
  'reminders',
  'health',
  'location',
  'notifications',
  'speech',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** `undetermined` is a permission that was skipped, and `unavailable` one that the device does not have. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface PermissionService {
  getStatus(permission: Permission): Promise<PermissionStatus>;
  request(permission: Permission): Promise<PermissionStatus>;
  /** Opens the system screen where a denied permission can be granted. */
  openSettings(permission: Permission): Promise<void>;
}
