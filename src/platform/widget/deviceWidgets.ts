import { createWidget } from 'expo-widgets';

import type { WidgetService } from '../../services/widget/widgetService';
import { buildTimeline, listQueuedCheckOffs } from './ios/timeline';
import { WidgetLayout } from './ios/WidgetLayout';
import { WIDGET_NAME } from './widgetName';

export function createDeviceWidgets(): WidgetService {
  const widget = createWidget(WIDGET_NAME, WidgetLayout);
  const listCheckOffs = async () => listQueuedCheckOffs(await widget.getTimeline());
  return {
    listCheckOffs,
    async publish(snapshot, receivedCheckOffs) {
      // The timeline is the queue, so it is read again just before it is replaced.
      const laterCheckOffs = (await listCheckOffs()).filter(
        ({ id }) => !receivedCheckOffs.some((received) => received.id === id),
      );
      widget.updateTimeline(buildTimeline(snapshot, laterCheckOffs));
    },
  };
}
