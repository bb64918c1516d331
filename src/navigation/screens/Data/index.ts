import { defineScreen, type RouteDefinition } from '../../routeDefinition';
import { LockSettingsScreen } from './LockSettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      LockSettings: undefined;
    }
  }
}

export const dataRoutes: RouteDefinition[] = [
  defineScreen('LockSettings', 'settings/lock', LockSettingsScreen),
];
