import type { WidgetService } from '../src/services/widget/widgetService';
import type { DevEnvironment } from './environment';

export function createFakeWidgets(_environment: DevEnvironment): WidgetService {
  return {};
}
