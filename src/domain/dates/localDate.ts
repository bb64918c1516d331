import dayjs from 'dayjs';

import { memoizeByKey } from '../../utils/memoize';

/** A calendar date, `YYYY-MM-DD`. Compare as strings; never pass one to `new Date(string)`, which reads UTC. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`, that follows the user across time zones. */
export type ClockTime = string;
/** An instant as an ISO string in UTC. */
export type Instant = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const DAY_MS = 86_400_000;

export function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

/** `month` is 1 to 12. */
export function buildLocalDate(year: number, month: number, day: number): LocalDate {
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`;
}

export function toLocalDate(date: Date): LocalDate {
  return buildLocalDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

export function toClockTime(date: Date): ClockTime {
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/** The moment at which the device's clock shows `time` on `date`. */
export function toDate(date: LocalDate, time: ClockTime | null = null): Date {
  const { year, month, day } = splitLocalDate(date);
  const clockTime = time ?? '00:00';
  return new Date(year, month - 1, day, Number(clockTime.slice(0, 2)), Number(clockTime.slice(3, 5)));
}

export function splitLocalDate(date: LocalDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const { year, month, day } = splitLocalDate(date);
  return toLocalDate(new Date(year, month - 1, day + dayCount));
}

const getDayCount = memoizeByKey((monthStart: LocalDate) => dayjs(toDate(monthStart)).daysInMonth());

export function countDaysInMonth(year: number, month: number): number {
  return getDayCount(buildLocalDate(year, month, 1));
}

/** A `day` beyond the end of the month becomes its last day. */
export function buildClampedDate(year: number, month: number, day: number): LocalDate {
  return buildLocalDate(year, month, day <= 28 ? day : Math.min(day, countDaysInMonth(year, month)));
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const { year, month, day } = splitLocalDate(date);
  const monthIndex = year * 12 + month - 1 + monthCount;
  return buildClampedDate(Math.floor(monthIndex / 12), (monthIndex % 12) + 1, day);
}

function toDayNumber(date: LocalDate): number {
  const { year, month, day } = splitLocalDate(date);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: LocalDate): number {
  return toDate(date).getDay();
}

export function isWeekend(date: LocalDate): boolean {
  return [0, 6].includes(getWeekday(date));
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

export function listDates(range: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(range.from, index));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthRange(date: LocalDate): DateRange {
  const from = getMonthStart(date);
  return { from, to: addDays(addMonths(from, 1), -1) };
}

/** `firstWeekday` counts like `getWeekday`. */
export function getWeekRange(date: LocalDate, firstWeekday: number): DateRange {
  const from = addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}
