import { requireNativeModule } from 'expo';

import { addDays, toDate, type LocalDate } from '../../../domain/dates/localDate';
import { WIDGET_NAME } from '../widgetName';

interface WidgetAlarmModule {
  /** Replaces the previous alarm. */
  scheduleUpdate(widgetName: string, epochMs: number): void;
}

/** Android has no timeline, so an alarm redraws the widget when `today` ends. */
export function scheduleMidnightUpdate(today: LocalDate): void {
  const midnight = toDate(addDays(today, 1));
  requireNativeModule<WidgetAlarmModule>('MiradorWidgetAlarm').scheduleUpdate(
    WIDGET_NAME,
    midnight.getTime(),
  );
}
