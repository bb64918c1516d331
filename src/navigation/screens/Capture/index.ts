import type { RouteDefinition } from '../../routeDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Capture: { text?: string } | undefined;
    }
  }
}

export const captureRoutes: RouteDefinition[] = [];
