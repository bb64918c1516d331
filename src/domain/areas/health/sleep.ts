import { toLocalDate, type LocalDate } from '../../dates/localDate';
import type { SleepInterval } from './types';

const MINUTE_MS = 60_000;
// Watches record a night as many stages with short wakes between them. Without this tolerance, the
// stages before a wake at 23:50 would count towards the previous night.
const MAX_WAKE_MS = 60 * MINUTE_MS;

/** The union of `intervals`, in minutes, by the date on which each sleep session ended. */
export function sumSleepMinutesByDate(intervals: readonly SleepInterval[]): Map<LocalDate, number> {
  const sessions: { endMs: number; asleepMs: number }[] = [];
  for (const { startMs, endMs } of [...intervals].sort((left, right) => left.startMs - right.startMs)) {
    const session = sessions.at(-1);
    if (!session || startMs - session.endMs > MAX_WAKE_MS) {
      sessions.push({ endMs, asleepMs: endMs - startMs });
    } else if (endMs > session.endMs) {
      session.asleepMs += endMs - Math.max(startMs, session.endMs);
      session.endMs = endMs;
    }
  }
  const minutesByDate = new Map<LocalDate, number>();
  for (const { endMs, asleepMs } of sessions) {
    const date = toLocalDate(new Date(endMs));
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + Math.round(asleepMs / MINUTE_MS));
  }
  return minutesByDate;
}
