import { addDays, getWeekRange, isInRange, isWeekend, type LocalDate } from '../../dates/localDate';
import type { RoutineSchedule } from './schema';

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

/** A period needs one log: it is a day, or a calendar week for a weekly routine. Its first date identifies it. */
function getPeriodStart(schedule: RoutineSchedule, date: LocalDate, firstWeekday: number): LocalDate {
  if (schedule === 'weekly') return getWeekRange(date, firstWeekday).from;
  return isScheduledOn(schedule, date) ? date : getPeriodStart(schedule, addDays(date, -1), firstWeekday);
}

export function calculateStreaks(
  schedule: RoutineSchedule,
  logDates: readonly LocalDate[],
  { today, firstWeekday }: { today: LocalDate; firstWeekday: number },
): Streaks {
  const getPeriod = (date: LocalDate) => getPeriodStart(schedule, date, firstWeekday);
  const getPreviousPeriod = (period: LocalDate) => getPeriod(addDays(period, -1));
  const countedDates = logDates.filter((date) => date <= today && isScheduledOn(schedule, date)).sort();

  const lengthsByLastPeriod = new Map<LocalDate, number>();
  for (const period of countedDates.map(getPeriod)) {
    lengthsByLastPeriod.set(period, (lengthsByLastPeriod.get(getPreviousPeriod(period)) ?? 0) + 1);
  }
  const currentPeriod = getPeriod(today);
  // On a day off no period is in progress: the last one has ended, and it needs its log.
  const lastEndedPeriod = isScheduledOn(schedule, today) ? getPreviousPeriod(currentPeriod) : currentPeriod;
  return {
    current: lengthsByLastPeriod.get(currentPeriod) ?? lengthsByLastPeriod.get(lastEndedPeriod) ?? 0,
    longest: Math.max(0, ...lengthsByLastPeriod.values()),
  };
}
