import type { DateRange, LocalDate } from '../../dates/localDate';

/** Null means that no data was recorded, which is not the same as zero. */
export interface HealthDay {
  date: LocalDate;
  stepCount: number | null;
  /** The sleep that ended on `date`. */
  sleepMinutes: number | null;
  restingHeartRate: number | null;
}

/** `move` is in kilocalories, `moveTime` and `exercise` in minutes, and `stand` in hours. */
export type RingKind = 'move' | 'moveTime' | 'exercise' | 'stand' | 'steps';

export interface ActivityRing {
  kind: RingKind;
  value: number;
  goal: number;
}

/** A period asleep, in epoch milliseconds. */
export interface SleepInterval {
  startMs: number;
  endMs: number;
}

export interface HealthReader {
  /** Outermost first. None without permission or without data. */
  listRings(date: LocalDate): Promise<ActivityRing[]>;
  /** One entry per date of `range`, or none without permission. */
  listDays(range: DateRange): Promise<HealthDay[]>;
}
