import { requireNativeModule } from 'expo';
import { createWidget } from 'expo-widgets';

import { checkOffSchema, type CheckOff } from '../../domain/widget/snapshot';
import type { WidgetService } from '../../services/widget/widgetService';
import { buildTimeline } from './ios/timeline';
import { WidgetLayout } from './ios/WidgetLayout';
import { WIDGET_NAME } from './widgetName';

/** Implemented in modules/mirador-widget-queue. Each value is the JSON of a `CheckOff`. */
interface WidgetQueueModule {
  listCheckOffs(): string[];
  removeCheckOff(json: string): void;
}

function parseCheckOff(json: string): CheckOff | undefined {
  return checkOffSchema.safeParse(JSON.parse(json)).data;
}

/**
 * A press arrives twice, under one ID. expo-widgets stores it in the timeline entry on screen, but drops
 * it when the app replaces the timeline at that moment. The queue holds it until the app has stored it.
 */
export function createDeviceWidgets(
  queue = requireNativeModule<WidgetQueueModule>('MiradorWidgetQueue'),
): WidgetService {
  const widget = createWidget(WIDGET_NAME, WidgetLayout);

  async function listCheckOffJsons(): Promise<string[]> {
    const timeline = await widget.getTimeline();
    return [
      ...new Set([...timeline.flatMap(({ props }) => props.checkOffJsons ?? []), ...queue.listCheckOffs()]),
    ];
  }

  return {
    listCheckOffs: async () => (await listCheckOffJsons()).flatMap((json) => parseCheckOff(json) ?? []),
    async publish(snapshot, receivedCheckOffs) {
      const isReceived = (json: string) => receivedCheckOffs.some(({ id }) => id === parseCheckOff(json)?.id);
      const checkOffJsons = await listCheckOffJsons();
      checkOffJsons.filter(isReceived).forEach((json) => queue.removeCheckOff(json));
      widget.updateTimeline(
        buildTimeline(
          snapshot,
          checkOffJsons.filter((json) => !isReceived(json)),
        ),
      );
    },
  };
}
