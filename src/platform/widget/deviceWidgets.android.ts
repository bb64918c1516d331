import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';

import type { WidgetService } from '../../services/widget/widgetService';
import { buildRepresentation } from './android/buildRepresentation';
import { WIDGET_NAME } from './widgetName';

export function createDeviceWidgets(): WidgetService {
  return {
    // A click runs `handleWidgetTask`, which applies its check-off at once.
    listCheckOffs: async () => [],
    async publish(snapshot) {
      // `requestWidgetUpdate` resolves before it has drawn, and a headless task would end too early.
      for (const { widgetId } of await getWidgetInfo(WIDGET_NAME)) {
        await requestWidgetUpdateById({
          widgetName: WIDGET_NAME,
          widgetId,
          renderWidget: (widgetInfo) => buildRepresentation(snapshot, widgetInfo),
        });
      }
    },
  };
}
