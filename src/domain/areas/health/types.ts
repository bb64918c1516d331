import type { DateRange, LocalDate } from '../../dates/localDate';

/** Null means that no data was recorded, which is not the same as zero. */
export interface HealthDay {
  date: LocalDate;
  stepCount: number | null;
  /** The sleep that ended on `date`. */
  sleepMinutes: number | null;
  restingHeartRate: number | null;
}

export interface HealthReader {
  /** One entry per date of `range`, or none without permission. */
  listDays(range: DateRange): Promise<HealthDay[]>;
}
