import type { RouteDefinition } from '../../routeDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NotificationSettings: undefined;
    }
  }
}

export const notificationRoutes: RouteDefinition[] = [];
