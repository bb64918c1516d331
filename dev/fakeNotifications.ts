import type { NotificationService } from '../src/services/notifications/notificationService';
import type { DevEnvironment } from './environment';

export function createFakeNotifications(_environment: DevEnvironment): NotificationService {
  return {};
}
