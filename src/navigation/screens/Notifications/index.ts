import { defineScreen, type RouteDefinition } from '../../routeDefinition';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NotificationSettings: undefined;
    }
  }
}

export const notificationRoutes: RouteDefinition[] = [
  defineScreen('NotificationSettings', 'settings/notifications', NotificationSettingsScreen),
];
