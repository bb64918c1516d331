import type { RouteDefinition } from '../../routeDefinition';

export const insightRoutes: RouteDefinition[] = [];
