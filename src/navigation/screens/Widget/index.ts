import type { RouteDefinition } from '../../routeDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      WidgetSettings: undefined;
    }
  }
}

export const widgetRoutes: RouteDefinition[] = [];
