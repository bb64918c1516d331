import type { RouteDefinition } from '../../routeDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Privacy: undefined;
    }
  }
}

export const privacyRoutes: RouteDefinition[] = [];
