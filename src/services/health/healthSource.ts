import type { ActivityRing, SleepInterval } from '../../domain/areas/health/types';
import type { DateRange, LocalDate } from '../../domain/dates/localDate';

/** A date without data has no entry. */
export type DailyValues = ReadonlyMap<LocalDate, number>;

/** Read-only access to the device's health store. Call it only with the health permission. */
export interface HealthSource {
  /** Totals from the platform, which counts a walk once when both a phone and a watch recorded it. */
  getDailyStepCounts(range: DateRange): Promise<DailyValues>;
  getDailyRestingHeartRates(range: DateRange): Promise<DailyValues>;
  /** The intervals asleep that overlap `range`. Those of different devices may overlap each other. */
  listSleepIntervals(range: DateRange): Promise<SleepInterval[]>;
  listRings(date: LocalDate): Promise<ActivityRing[]>;
}
