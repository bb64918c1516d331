import { getWeekRange, isInRange, isWeekend, splitLocalDate, type LocalDate } from '../../dates/localDate';
import type { RoutineSchedule } from './schema';

const DAY_MS = 86_400_000;
const REFERENCE_SUNDAY_MS = Date.UTC(1970, 0, 4);

export interface Streaks {
  /** Consecutive periods up to today. The period in progress does not break it while it has no log. */
  current: number;
  longest: number;
}

/** Whether a log on `date` counts towards the streak. */
export function isScheduledOn(schedule: RoutineSchedule, date: LocalDate): boolean {
  return schedule !== 'weekdays' || !isWeekend(date);
}

/** A weekly routine is due on every day of a calendar week until one of them is logged. A logged day is due. */
export function isDueOn(
  schedule: RoutineSchedule,
  date: LocalDate,
  { logDates, firstWeekday }: { logDates: readonly LocalDate[]; firstWeekday: number },
): boolean {
  if (logDates.includes(date)) return true;
  if (schedule !== 'weekly') return isScheduledOn(schedule, date);
  const week = getWeekRange(date, firstWeekday);
  return !logDates.some((logDate) => isInRange(logDate, week));
}

/**
 * A period needs one log: it is a day, or a calendar week for a weekly routine. Consecutive periods have
 * consecutive indexes, and a weekend has the index of its Friday.
 */
function getPeriodIndex(schedule: RoutineSchedule, date: LocalDate, firstWeekday: number): number {
  const { year, month, day } = splitLocalDate(date);
  const dayIndex = (Date.UTC(year, month - 1, day) - REFERENCE_SUNDAY_MS) / DAY_MS;
  if (schedule === 'daily') return dayIndex;
  if (schedule === 'weekly') return Math.floor((dayIndex - firstWeekday) / 7);
  const weekIndex = Math.floor(dayIndex / 7);
  return weekIndex * 5 + Math.min(dayIndex - weekIndex * 7, 5);
}

/** `logDates` must be ascending. */
export function calculateStreaks(
  schedule: RoutineSchedule,
  logDates: readonly LocalDate[],
  { today, firstWeekday }: { today: LocalDate; firstWeekday: number },
): Streaks {
  const lengthsByLastPeriod = new Map<number, number>();
  for (const date of logDates) {
    if (date > today || !isScheduledOn(schedule, date)) continue;
    const period = getPeriodIndex(schedule, date, firstWeekday);
    lengthsByLastPeriod.set(period, (lengthsByLastPeriod.get(period - 1) ?? 0) + 1);
  }
  const currentPeriod = getPeriodIndex(schedule, today, firstWeekday);
  // On a weekend no weekday is in progress: Friday has ended, and it needs its log.
  const lastEndedPeriod = isScheduledOn(schedule, today) ? currentPeriod - 1 : currentPeriod;
  return {
    current: lengthsByLastPeriod.get(currentPeriod) ?? lengthsByLastPeriod.get(lastEndedPeriod) ?? 0,
    longest: Math.max(0, ...lengthsByLastPeriod.values()),
  };
}
