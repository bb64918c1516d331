import type { RouteDefinition } from '../../routeDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Search: undefined;
    }
  }
}

export const askRoutes: RouteDefinition[] = [];
