import type { Permission } from '../../services/permissionService';
import type { IconName } from '../../theme/icons';

export const permissionIcons: Record<Permission, IconName> = {
  calendar: 'calendar-outline',
  reminders: 'checkmark-circle-outline',
  health: 'heart-outline',
  location: 'location-outline',
  notifications: 'notifications-outline',
  speech: 'mic-outline',
};
