import { sumSleepMinutesByDate } from '../../domain/areas/health/sleep';
import type { HealthDay, HealthReader } from '../../domain/areas/health/types';
import { addDays, listDates, type DateRange } from '../../domain/dates/localDate';
import { readPermittedItems } from '../readSource';
import type { SourceDependencies } from '../runtime';
import type { HealthSource } from './healthSource';

async function listHealthDays(health: HealthSource, range: DateRange): Promise<HealthDay[]> {
  const [stepCounts, heartRates, sleepIntervals] = await Promise.all([
    health.getDailyStepCounts(range),
    health.getDailyRestingHeartRates(range),
    // A session that crosses either end of `range` must be read whole to be dated correctly.
    health.listSleepIntervals({ from: addDays(range.from, -1), to: addDays(range.to, 1) }),
  ]);
  const sleepMinutes = sumSleepMinutesByDate(sleepIntervals);
  return listDates(range).map((date) => ({
    date,
    stepCount: stepCounts.get(date) ?? null,
    sleepMinutes: sleepMinutes.get(date) ?? null,
    restingHeartRate: heartRates.get(date) ?? null,
  }));
}

export function createHealthReader({ services: { health, permissions } }: SourceDependencies): HealthReader {
  return {
    listDays: (range) => readPermittedItems(permissions, 'health', () => listHealthDays(health, range)),
    listRings: (date) => readPermittedItems(permissions, 'health', () => health.listRings(date)),
  };
}
