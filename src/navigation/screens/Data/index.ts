import type { RouteDefinition } from '../../routeDefinition';

export const dataRoutes: RouteDefinition[] = [];
