import { defineScreen, type RouteDefinition } from '../../routeDefinition';
import { InsightsScreen } from './InsightsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Insights: undefined;
    }
  }
}

export const insightRoutes: RouteDefinition[] = [defineScreen('Insights', 'insights', InsightsScreen)];
