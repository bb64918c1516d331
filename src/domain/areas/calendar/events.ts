import { compareStrings } from '../../../utils/collections';
import type { ClockTime, DateRange, LocalDate } from '../../dates/localDate';
import type { DeviceEvent } from './types';

/** By start; within a day, all-day events come first. */
export function compareEvents(left: DeviceEvent, right: DeviceEvent): number {
  return (
    compareStrings(left.startDate, right.startDate) ||
    compareStrings(left.startTime ?? '', right.startTime ?? '')
  );
}

/** An event that ends at 00:00 occupies none of `endDate`. */
export function overlapsRange(event: DeviceEvent, { from, to }: DateRange): boolean {
  const endsAsRangeStarts = event.endDate === from && event.endTime === '00:00' && event.startDate < from;
  return event.startDate <= to && event.endDate >= from && !endsAsRangeStarts;
}

/** Null for an all-day event, and for one that began before `date`. */
export function getStartTimeOnDate(event: DeviceEvent, date: LocalDate): ClockTime | null {
  return event.startDate === date ? event.startTime : null;
}

export function getEventKey({ id, startDate, startTime }: DeviceEvent): string {
  return `event:${id}:${startDate}:${startTime ?? ''}`;
}
