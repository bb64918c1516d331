import type { LinkingOptions, ParamListBase } from '@react-navigation/native';

import type { Links } from '../services/device';
import { parseLinkPath } from './parseLinkPath';
import type { RouteDefinition } from './routeDefinition';
import { screenRoutes, sheetRoutes } from './routes';

function mapPaths(routes: readonly RouteDefinition[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export function createLinking(links: Links): LinkingOptions<ParamListBase> {
  // A link opens its screen in the Today tab. The other tabs have the same screens under their own prefix.
  const createTab = (path: string, firstScreen: string) => ({
    path,
    initialRouteName: firstScreen,
    screens: { [firstScreen]: '', ...mapPaths(screenRoutes) },
  });
  const tabs = {
    TodayTab: createTab('', 'Today'),
    CalendarTab: createTab('calendar', 'Calendar'),
    AskTab: createTab('ask', 'Ask'),
    AreasTab: createTab('areas', 'Areas'),
  };
  return {
    prefixes: ['mirador://'],
    getStateFromPath: parseLinkPath,
    getInitialURL: links.getInitialUrl,
    subscribe: links.subscribe,
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: tabs }, ...mapPaths(sheetRoutes) },
    } as LinkingOptions<ParamListBase>['config'],
  };
}
