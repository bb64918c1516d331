import { defineScreen, type RouteDefinition } from '../../routeDefinition';
import { SearchScreen } from './SearchScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Search: undefined;
    }
  }
}

export const askRoutes: RouteDefinition[] = [defineScreen('Search', 'search', SearchScreen)];
