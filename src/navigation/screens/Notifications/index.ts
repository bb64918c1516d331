import { defineScreen, type RouteDefinition } from '../../routeDefinition';
import { NotificationsScreen } from './NotificationsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Notifications: undefined;
    }
  }
}

export const notificationRoutes: RouteDefinition[] = [
  defineScreen('Notifications', 'settings/notifications', NotificationsScreen),
];
