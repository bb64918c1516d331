import type { QueryContext } from '../../context';
import { getHorizonRange } from '../../dates/horizon';
import {
  addDays,
  addMonths,
  getMonthRange,
  getWeekRange,
  toDate,
  type DateRange,
  type LocalDate,
} from '../../dates/localDate';
import { overlapsRange } from './events';
import type { CalendarKind, DeviceCalendar, DeviceEvent, DeviceReminder } from './types';

export const CALENDAR_MODES = ['month', 'week'] as const;
export type CalendarMode = (typeof CALENDAR_MODES)[number];

export type WithCalendar<Item> = Item & { calendar: DeviceCalendar | undefined };
export type ShownEvent = WithCalendar<DeviceEvent>;

const MINUTE_MS = 60_000;

async function addCalendars<Item extends { calendarId: string }>(
  { sources }: QueryContext,
  kind: CalendarKind,
  pendingItems: Promise<Item[]>,
): Promise<WithCalendar<Item>[]> {
  const [calendars, items] = await Promise.all([sources.calendar.listCalendars(kind), pendingItems]);
  return items.map((item) => ({ ...item, calendar: calendars.find(({ id }) => id === item.calendarId) }));
}

export function listShownEvents(context: QueryContext, range: DateRange): Promise<ShownEvent[]> {
  return addCalendars(context, 'event', context.sources.calendar.listEvents(range));
}

/** The occurrence that starts on `date`, or else the one that is under way on it. */
export async function findEvent(
  context: QueryContext,
  id: string,
  date: LocalDate,
): Promise<ShownEvent | null> {
  const occurrences = (await listShownEvents(context, { from: date, to: date })).filter(
    (event) => event.id === id,
  );
  return occurrences.find(({ startDate }) => startDate === date) ?? occurrences[0] ?? null;
}

export async function findReminder(
  context: QueryContext,
  id: string,
): Promise<WithCalendar<DeviceReminder> | null> {
  const reminders = await addCalendars(context, 'reminder', context.sources.calendar.listOpenReminders());
  return reminders.find((reminder) => reminder.id === id) ?? null;
}

export async function listUndatedReminders({ sources }: QueryContext): Promise<DeviceReminder[]> {
  return (await sources.calendar.listOpenReminders()).filter(({ dueDate }) => dueDate === null);
}

/** The default calendar comes first. */
export async function listWritableCalendars(
  { sources }: QueryContext,
  kind: CalendarKind,
): Promise<DeviceCalendar[]> {
  return (await sources.calendar.listCalendars(kind))
    .filter(({ isWritable }) => isWritable)
    .sort((left, right) => Number(right.isDefault) - Number(left.isDefault));
}

/** A week includes its neighbours, which slide into view during a swipe. */
export function getVisibleRange(mode: CalendarMode, date: LocalDate, firstWeekday: number): DateRange {
  if (mode === 'month') return getMonthRange(date);
  const { from, to } = getWeekRange(date, firstWeekday);
  return { from: addDays(from, -7), to: addDays(to, 7) };
}

export function shiftByPages(mode: CalendarMode, date: LocalDate, pageCount: number): LocalDate {
  return mode === 'month' ? addMonths(date, pageCount) : addDays(date, 7 * pageCount);
}

export async function loadCalendarCard(context: QueryContext) {
  const { today } = context;
  const events = await listShownEvents(context, getHorizonRange('week', today));
  return {
    todayEvents: events.filter((event) => overlapsRange(event, { from: today, to: today })),
    nextLaterEvent: events.find(({ startDate }) => startDate > today),
  };
}

/** Timed events that have not ended come first, followed by all-day events. */
export function listRemainingEvents<Item extends DeviceEvent>(events: readonly Item[], now: Date): Item[] {
  return [
    ...events.filter(({ endDate, endTime }) => endTime !== null && toDate(endDate, endTime) >= now),
    ...events.filter(({ endTime }) => endTime === null),
  ];
}

/** Zero or negative once the event has started, and null for an all-day event. */
export function countMinutesUntilStart({ startDate, startTime }: DeviceEvent, now: Date): number | null {
  if (startTime === null) return null;
  return Math.ceil((toDate(startDate, startTime).getTime() - now.getTime()) / MINUTE_MS);
}
