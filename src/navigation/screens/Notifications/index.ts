import { defineScreen, type RouteDefinition } from '../../routeDefinition';
import { NotificationsScreen } from './NotificationsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NotificationSettings: undefined;
    }
  }
}

export const notificationRoutes: RouteDefinition[] = [
  defineScreen('NotificationSettings', 'settings/notifications', NotificationsScreen),
];
