import { defineScreen, type RouteDefinition } from '../../routeDefinition';
import { PrivacyScreen } from './PrivacyScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Privacy: undefined;
    }
  }
}

export const privacyRoutes: RouteDefinition[] = [defineScreen('Privacy', 'settings/privacy', PrivacyScreen)];
