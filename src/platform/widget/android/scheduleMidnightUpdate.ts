import { requireNativeModule } from 'expo';

import { addDays, toDate, type LocalDate } from '../../../domain/dates/localDate';

/** Implemented in modules/mirador-widget-alarm. */
interface WidgetAlarmModule {
  /** Replaces the previous alarm. */
  scheduleUpdate(epochMs: number): void;
}

/** Android has no timeline, so an alarm redraws the widget when `today` ends. */
export function scheduleMidnightUpdate(today: LocalDate): void {
  const midnight = toDate(addDays(today, 1));
  requireNativeModule<WidgetAlarmModule>('MiradorWidgetAlarm').scheduleUpdate(midnight.getTime());
}
