import {
  addDays,
  addMonths,
  buildLocalDate,
  getMonthStart,
  getWeekday,
  padNumber,
  splitLocalDate,
  toClockTime,
  toLocalDate,
  type ClockTime,
  type LocalDate,
} from '../../dates/localDate';
import type { DateParts } from './defineParser';
import { MERIDIEM } from './timeParsers';

/** Where a date that leaves out its week, month or year is looked for. Both include today. */
export type DateDirection = 'future' | 'past';

/** Enough to reach the next 29 February, even across a century year. */
const MAX_MONTH_COUNT = 8 * 12;
const MINUTES_PER_DAY = 24 * 60;
/** Without am or pm, an earlier hour is read as the afternoon. */
const FIRST_MORNING_HOUR = 7;

function buildValidDate(year: number, month: number, day: number): LocalDate | null {
  const date = buildLocalDate(year, month, day);
  return year >= 1800 && year <= 2200 && addDays(date, 0) === date ? date : null;
}

export function hasDateParts({ day, weekday }: DateParts): boolean {
  return day !== undefined || weekday !== undefined;
}

/** The nearest date that fits `parts`, or null when none does, as with 31 February. */
export function resolveDate(parts: DateParts, today: LocalDate, direction: DateDirection): LocalDate | null {
  const { year, month, day, weekday } = parts;
  const sign = direction === 'future' ? 1 : -1;
  if (day === undefined) {
    return weekday === undefined
      ? null
      : addDays(today, sign * ((sign * (weekday - getWeekday(today)) + 7) % 7));
  }
  if (year !== undefined && month !== undefined) return buildValidDate(year, month, day);
  for (let monthCount = 0; monthCount <= MAX_MONTH_COUNT; monthCount += 1) {
    const candidate = splitLocalDate(addMonths(getMonthStart(today), sign * monthCount));
    if (month !== undefined && month !== candidate.month) continue;
    const date = buildValidDate(candidate.year, candidate.month, day);
    if (date === null || (sign > 0 ? date < today : date > today)) continue;
    if (month !== undefined || weekday === undefined || weekday === getWeekday(date)) return date;
  }
  return null;
}

/** The readings of a written hour on the 24-hour clock, likeliest first. */
function listHours(hour: number, meridiem: number | undefined): number[] {
  if (hour > 12 || hour === 0) return [hour];
  const morningHour = hour % 12;
  if (meridiem === MERIDIEM.am) return [morningHour];
  if (meridiem === MERIDIEM.night && morningHour < 6) return [morningHour];
  if (meridiem !== undefined || morningHour < FIRST_MORNING_HOUR) return [morningHour + 12];
  return [morningHour, morningHour + 12];
}

function listTimes({ hour, minute = 0, meridiem }: DateParts): ClockTime[] {
  if (hour === undefined) return [];
  return listHours(hour, meridiem).map((clockHour) => {
    const totalMinutes = (clockHour * 60 + minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    return `${padNumber(Math.floor(totalMinutes / 60))}:${padNumber(totalMinutes % 60)}`;
  });
}

interface ResolveOptions {
  now: Date;
  direction: DateDirection;
  isRepeating: boolean;
}

/** A time with no date is the next one that the clock shows. A repeating time does not depend on when it is typed. */
export function resolveDateTime(
  parts: DateParts,
  { now, direction, isRepeating }: ResolveOptions,
): { date: LocalDate; time: ClockTime | null } | null {
  const today = toLocalDate(now);
  const times = listTimes(parts);
  const [likeliestTime = null] = times;
  const date = hasDateParts(parts) ? resolveDate(parts, today, direction) : likeliestTime && today;
  if (!date) return null;
  if (date !== today || direction === 'past' || likeliestTime === null) return { date, time: likeliestTime };
  const laterTime = (isRepeating ? [likeliestTime] : times).find((time) => time >= toClockTime(now));
  if (laterTime) return { date, time: laterTime };
  const isAfterMidnight = parts.meridiem === MERIDIEM.night && likeliestTime < '06:00';
  return { date: hasDateParts(parts) && !isAfterMidnight ? today : addDays(today, 1), time: likeliestTime };
}
