import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';

import type { WidgetService } from '../../services/widget/widgetService';
import { buildRepresentation } from './android/buildRepresentation';
import { dequeueCheckOffs, listCheckOffs } from './android/checkOffQueue';
import { scheduleMidnightUpdate } from './android/scheduleMidnightUpdate';
import { WIDGET_NAME } from './widgetName';

export function createDeviceWidgets(): WidgetService {
  return {
    listCheckOffs,
    async publish(snapshot, receivedCheckOffs) {
      await dequeueCheckOffs(receivedCheckOffs);
      const widgets = await getWidgetInfo(WIDGET_NAME);
      const [today] = snapshot.days;
      if (today && widgets.length > 0) scheduleMidnightUpdate(today.date);
      // `requestWidgetUpdate` resolves before it has drawn, and a headless task would end too early.
      for (const { widgetId } of widgets) {
        await requestWidgetUpdateById({
          widgetName: WIDGET_NAME,
          widgetId,
          renderWidget: (widgetInfo) => buildRepresentation(snapshot, widgetInfo),
        });
      }
    },
  };
}
