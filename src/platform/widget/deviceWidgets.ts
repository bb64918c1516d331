import type { WidgetService } from '../../services/widget/widgetService';

export function createDeviceWidgets(): WidgetService {
  return { listCheckOffs: async () => [], publish: async () => undefined };
}
