import type { NotificationService } from '../../services/notifications/notificationService';

export function createDeviceNotifications(): NotificationService {
  return {};
}
