import { z } from 'zod';

import type { Destination } from '../agenda/agendaItem';
import type { AreaKey } from '../areas/areaKeys';
import type { QueryContext } from '../context';
import type { Instant } from '../dates/localDate';
import { clockTimeSchema } from '../records/fieldSchemas';

export const NOTIFICATION_KINDS = [
  'timer',
  'task',
  'bill',
  'birthday',
  'dose',
  'appointment',
  'summary',
  'weatherAlert',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** A kind is silent while its area is switched off. The summary belongs to no area. */
export const NOTIFICATION_AREAS: Record<NotificationKind, AreaKey | null> = {
  timer: 'timers',
  task: 'tasks',
  bill: 'money',
  birthday: 'people',
  dose: 'health',
  appointment: 'health',
  summary: null,
  weatherAlert: 'weather',
};

/** When a bill, a birthday or an appointment without a time is announced. */
export const ALL_DAY_NOTIFICATION_TIME = '09:00';

export type PlanContext = Pick<QueryContext, 't' | 'formatter' | 'settings' | 'now' | 'today'>;

export type NotificationTarget = Destination | { type: 'today' };

export interface LocalNotification {
  /** Unique per occurrence and stable between plans. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** An instant that is not in the future is delivered at once. */
  fireAt: Instant;
  target: NotificationTarget;
}

export const notificationPreferencesSchema = z.object({
  disabledKinds: z.array(z.enum(NOTIFICATION_KINDS)).catch([]),
  summaryTime: clockTimeSchema.catch('08:00'),
});
export type NotificationPreferences = z.output<typeof notificationPreferencesSchema>;

/** The time at which each weather alert was or will be delivered, by notification ID. */
export type AlertLog = Record<string, Instant>;

export function isDue(fireAt: Instant, now: Date): boolean {
  return Date.parse(fireAt) <= now.getTime();
}
