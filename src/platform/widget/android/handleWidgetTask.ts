import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { checkOffSchema } from '../../../domain/widget/snapshot';
import { getRuntime } from '../../../services/getRuntime';
import { updateNotifications } from '../../../services/notifications/updateNotifications';
import type { Services } from '../../../services/services';
import { applyCheckOffs } from '../../../services/widget/applyCheckOffs';
import { loadWidgetSnapshot } from '../../../services/widget/loadWidgetSnapshot';
import { updateWidgets } from '../../../services/widget/updateWidgets';
import { buildRepresentation } from './buildRepresentation';
import { scheduleMidnightUpdate } from './scheduleMidnightUpdate';
import { deleteWidgetContent } from './widgetContents';
import { CHECK_OFF_ACTION } from './WidgetLayout';

/** Runs headless when the app is closed, and then no listener follows the data changes that it makes. */
export async function handleWidgetTask(
  services: Services,
  { widgetAction, widgetInfo, clickAction, clickActionData, renderWidget }: WidgetTaskHandlerProps,
): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') return deleteWidgetContent(widgetInfo.widgetId);
  const runtime = await getRuntime(services);
  scheduleMidnightUpdate(runtime.createContext().today);
  if (clickAction === CHECK_OFF_ACTION) {
    await applyCheckOffs(runtime, [checkOffSchema.parse(JSON.parse(String(clickActionData?.checkOffJson)))]);
    // Other widgets may show the same row, and a task may have a notification pending.
    await Promise.all([updateWidgets(runtime), updateNotifications(runtime)]);
    return;
  }
  renderWidget(await buildRepresentation(await loadWidgetSnapshot(runtime, 1), widgetInfo));
}
