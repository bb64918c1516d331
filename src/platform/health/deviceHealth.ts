import {
  ActivityMoveMode,
  CategoryValueSleepAnalysis,
  queryActivitySummary,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  type ActivitySummary,
  type QueryStatisticsResponse,
} from '@kingstinct/react-native-healthkit';

import type { ActivityRing } from '../../domain/areas/health/types';
import { addDays, toDate, toLocalDate, type DateRange } from '../../domain/dates/localDate';
import type { DailyValues, HealthSource } from '../../services/health/healthSource';

const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];
const NO_LIMIT = 0;

function buildFilter({ from, to }: DateRange) {
  return { date: { startDate: toDate(from), endDate: toDate(addDays(to, 1)) } };
}

function toDailyValues(
  days: readonly QueryStatisticsResponse[],
  field: 'sumQuantity' | 'averageQuantity',
): DailyValues {
  return new Map(
    days.flatMap(({ startDate, [field]: value }) =>
      startDate && value ? [[toLocalDate(startDate), Math.round(value.quantity)]] : [],
    ),
  );
}

function toRings(summary: ActivitySummary): ActivityRing[] {
  const { appleMoveTime, appleMoveTimeGoal } = summary;
  const isMoveTimed = summary.activityMoveMode === ActivityMoveMode.appleMoveTime;
  const rings = [
    isMoveTimed
      ? (['moveTime', appleMoveTime, appleMoveTimeGoal] as const)
      : (['move', summary.activeEnergyBurned, summary.activeEnergyBurnedGoal] as const),
    ['exercise', summary.appleExerciseTime, summary.appleExerciseTimeGoal] as const,
    ['stand', summary.appleStandHours, summary.appleStandHoursGoal] as const,
  ];
  // A ring without a goal is not in use, as on a phone without a watch.
  return rings.flatMap(([kind, value, goal]) =>
    value && goal && goal.quantity > 0 ? [{ kind, value: value.quantity, goal: goal.quantity }] : [],
  );
}

export function createDeviceHealth(): HealthSource {
  return {
    async getDailyStepCounts(range) {
      const days = await queryStatisticsCollectionForQuantity(
        'HKQuantityTypeIdentifierStepCount',
        ['cumulativeSum'],
        toDate(range.from),
        { day: 1 },
        { filter: buildFilter(range), unit: 'count' },
      );
      return toDailyValues(days, 'sumQuantity');
    },
    async getDailyRestingHeartRates(range) {
      const days = await queryStatisticsCollectionForQuantity(
        'HKQuantityTypeIdentifierRestingHeartRate',
        ['discreteAverage'],
        toDate(range.from),
        { day: 1 },
        { filter: buildFilter(range), unit: 'count/min' },
      );
      return toDailyValues(days, 'averageQuantity');
    },
    async listSleepIntervals(range) {
      const samples = await queryCategorySamples('HKCategoryTypeIdentifierSleepAnalysis', {
        filter: buildFilter(range),
        limit: NO_LIMIT,
      });
      return samples
        .filter(({ value }) => ASLEEP_VALUES.includes(value))
        .map(({ startDate, endDate }) => ({ startMs: startDate.getTime(), endMs: endDate.getTime() }));
    },
    async listRings(date) {
      // Both bounds of this query are inclusive dates.
      const [summary] = await queryActivitySummary({
        date: { startDate: toDate(date), endDate: toDate(date) },
      });
      return summary ? toRings(summary) : [];
    },
  };
}
