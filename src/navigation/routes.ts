import type { AreaKey } from '../domain/areas/areaKeys';
import { areaViews } from './areaViews';
import { defineScreen, type RouteDefinition } from './routeDefinition';
import { AreaScreen } from './screens/Areas/AreaScreen';
import { RecordScreen } from './screens/Areas/RecordScreen';
import { askRoutes } from './screens/Ask';
import { captureRoutes } from './screens/Capture';
import { dataRoutes } from './screens/Data';
import { importRoutes } from './screens/Import';
import { insightRoutes } from './screens/Insights';
import { notificationRoutes } from './screens/Notifications';
import { privacyRoutes } from './screens/Privacy';
import { settingsRoutes } from './screens/Settings';
import { voiceRoutes } from './screens/Voice';
import { widgetRoutes } from './screens/Widget';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Area: { area: AreaKey; section?: string };
      Record: { collection: string; id: string };
    }
  }
}

const routes: RouteDefinition[] = [
  defineScreen('Area', 'area/:area', AreaScreen),
  defineScreen('Record', 'record/:collection/:id', RecordScreen),
  ...Object.values(areaViews).flatMap((view) => view.routes),
  ...askRoutes,
  ...captureRoutes,
  ...dataRoutes,
  ...insightRoutes,
  ...notificationRoutes,
  ...importRoutes,
  ...privacyRoutes,
  ...widgetRoutes,
  ...voiceRoutes,
  ...settingsRoutes,
];

export const screenRoutes = routes.filter(({ presentation }) => presentation === 'screen');
export const sheetRoutes = routes.filter(({ presentation }) => presentation === 'sheet');
