import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { checkOffSchema } from '../../../domain/widget/snapshot';
import { getRuntime } from '../../../services/getRuntime';
import { updateNotifications } from '../../../services/notifications/updateNotifications';
import type { Services } from '../../../services/services';
import { receiveCheckOffs, updateWidgets } from '../../../services/widget/updateWidgets';
import { enqueueCheckOff } from './checkOffQueue';
import { deleteWidgetContent } from './widgetContents';
import { CHECK_OFF_ACTION } from './WidgetLayout';

/** Runs headless when the app is closed, and then no listener follows the data changes that it makes. */
export async function handleWidgetTask(
  services: Services,
  { widgetAction, widgetInfo, clickAction, clickActionData }: WidgetTaskHandlerProps,
): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') return deleteWidgetContent(widgetInfo.widgetId);
  // Stored before the database opens, because the library does not retry a task that fails or times out.
  if (clickAction === CHECK_OFF_ACTION) {
    await enqueueCheckOff(checkOffSchema.parse(JSON.parse(String(clickActionData?.checkOffJson))));
  }
  const runtime = await getRuntime(services);
  await receiveCheckOffs(runtime);
  // A check-off can cancel a notification, and an update can follow a change of time zone.
  await Promise.all([updateWidgets(runtime), updateNotifications(runtime)]);
}
