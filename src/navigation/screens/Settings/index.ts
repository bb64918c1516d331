import type { RouteDefinition } from '../../routeDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
      AreaSettings: undefined;
    }
  }
}

export const settingsRoutes: RouteDefinition[] = [];
