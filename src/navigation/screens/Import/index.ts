import type { RouteDefinition } from '../../routeDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Import: undefined;
    }
  }
}

export const importRoutes: RouteDefinition[] = [];
