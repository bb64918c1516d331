import { defineScreen, type RouteDefinition } from '../../routeDefinition';
import { WidgetSettingsScreen } from './WidgetSettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      WidgetSettings: undefined;
    }
  }
}

export const widgetRoutes: RouteDefinition[] = [
  defineScreen('WidgetSettings', 'settings/widget', WidgetSettingsScreen),
];
