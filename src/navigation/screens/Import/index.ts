import { defineScreen, type RouteDefinition } from '../../routeDefinition';
import { ImportScreen } from './ImportScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Import: undefined;
    }
  }
}

export const importRoutes: RouteDefinition[] = [defineScreen('Import', 'settings/import', ImportScreen)];
