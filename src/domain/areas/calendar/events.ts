import { compareStrings } from '../../../utils/collections';
import type { Destination } from '../../agenda/agendaItem';
import { addDays, padNumber, type ClockTime, type DateRange, type LocalDate } from '../../dates/localDate';
import type { DeviceEvent } from './types';

const HOUR_MS = 3_600_000;
const DEFAULT_START_TIME = '09:00';

export interface EventSchedule {
  startDate: LocalDate;
  startTime: ClockTime;
  endDate: LocalDate;
  endTime: ClockTime;
}

/** By start; within a day, all-day events come first. */
export function compareEvents(left: DeviceEvent, right: DeviceEvent): number {
  return (
    compareStrings(left.startDate, right.startDate) ||
    compareStrings(left.startTime ?? '', right.startTime ?? '')
  );
}

/** The last date that `event` occupies. One that ends at 00:00 occupies none of its `endDate`. */
export function getLastDate({ startDate, endDate, endTime }: DeviceEvent): LocalDate {
  return endTime === '00:00' && endDate > startDate ? addDays(endDate, -1) : endDate;
}

export function overlapsRange(event: DeviceEvent, { from, to }: DateRange): boolean {
  return event.startDate <= to && getLastDate(event) >= from;
}

/** Null for an all-day event, and for one that began before `date`. */
export function getStartTimeOnDate(event: DeviceEvent, date: LocalDate): ClockTime | null {
  return event.startDate === date ? event.startTime : null;
}

export function getEventKey({ id, startDate, startTime }: DeviceEvent): string {
  return `event:${id}:${startDate}:${startTime ?? ''}`;
}

export function getEventDestination({ id, startDate }: DeviceEvent): Destination {
  return { type: 'event', id, date: startDate };
}

// Wall-clock arithmetic is done in UTC, which has no daylight-saving changes.
function toWallClockMs(date: LocalDate, time: ClockTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function buildSchedule(startDate: LocalDate, startTime: ClockTime, durationMs: number): EventSchedule {
  const end = new Date(toWallClockMs(startDate, startTime) + durationMs).toISOString();
  return { startDate, startTime, endDate: end.slice(0, 10), endTime: end.slice(11, 16) };
}

/** One hour long: from the next full hour when `date` is today, and otherwise from 09:00. */
export function getDefaultSchedule(date: LocalDate, today: LocalDate, now: Date): EventSchedule {
  const nextHour = `${padNumber(Math.min(now.getHours() + 1, 23))}:00`;
  return buildSchedule(date, date === today ? nextHour : DEFAULT_START_TIME, HOUR_MS);
}

/** Moves the end with the start, so that the event keeps its length. */
export function moveSchedule(
  schedule: EventSchedule,
  startDate: LocalDate,
  startTime: ClockTime,
): EventSchedule {
  const durationMs =
    toWallClockMs(schedule.endDate, schedule.endTime) - toWallClockMs(schedule.startDate, schedule.startTime);
  return buildSchedule(startDate, startTime, Math.max(0, durationMs));
}
