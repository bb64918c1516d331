import {
  aggregateGroupByPeriod,
  aggregateRecord,
  readRecords,
  SleepStageType,
  type AggregateResult,
  type RecordResult,
} from 'react-native-health-connect';

import type { ActivityRing, SleepInterval } from '../../domain/areas/health/types';
import { addDays, toDate, type DateRange, type LocalDate } from '../../domain/dates/localDate';
import type { DailyValues, HealthSource } from '../../services/health/healthSource';
import { listGrantedTypes } from './healthConnect';

// Health Connect has no activity goals.
const RING_GOALS = { move: 500, exercise: 30, steps: 10_000 };
/** `SleepSessionRecord.STAGE_TYPE_AWAKE_IN_BED`, which the library has no constant for. */
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES: number[] = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED_STAGE];

function buildFilter({ from, to }: DateRange) {
  return {
    operator: 'between',
    startTime: toDate(from).toISOString(),
    endTime: toDate(addDays(to, 1)).toISOString(),
  } as const;
}

async function getDailyValues<Type extends 'Steps' | 'RestingHeartRate'>(
  recordType: Type,
  range: DateRange,
  getValue: (result: AggregateResult<Type>) => number,
): Promise<DailyValues> {
  if (!(await listGrantedTypes()).includes(recordType)) return new Map();
  const days = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: buildFilter(range),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is a local date-time, and the library reports a day without data as 0.
  const entries = days.map(({ startTime, result }) => [startTime.slice(0, 10), getValue(result)] as const);
  return new Map(entries.filter(([, value]) => value > 0));
}

function listAsleepIntervals(session: RecordResult<'SleepSession'>): SleepInterval[] {
  const intervals = session.stages?.length
    ? session.stages.filter(({ stage }) => !AWAKE_STAGES.includes(stage))
    : [session];
  return intervals.map(({ startTime, endTime }) => ({
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
  }));
}

async function listSleepIntervals(range: DateRange): Promise<SleepInterval[]> {
  if (!(await listGrantedTypes()).includes('SleepSession')) return [];
  const intervals: SleepInterval[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('SleepSession', {
      timeRangeFilter: buildFilter(range),
      ...(pageToken && { pageToken }),
    });
    intervals.push(...page.records.flatMap(listAsleepIntervals));
    pageToken = page.pageToken;
  } while (pageToken);
  return intervals;
}

async function listRings(date: LocalDate): Promise<ActivityRing[]> {
  const grantedTypes = await listGrantedTypes();
  const timeRangeFilter = buildFilter({ from: date, to: date });
  const readTotal = <Type extends 'ActiveCaloriesBurned' | 'ExerciseSession' | 'Steps'>(recordType: Type) =>
    grantedTypes.includes(recordType) ? aggregateRecord({ recordType, timeRangeFilter }) : null;
  const [energy, exercise, steps] = await Promise.all([
    readTotal('ActiveCaloriesBurned'),
    readTotal('ExerciseSession'),
    readTotal('Steps'),
  ]);
  const totals = [
    ['move', energy?.ACTIVE_CALORIES_TOTAL.inKilocalories],
    ['exercise', exercise ? exercise.EXERCISE_DURATION_TOTAL.inSeconds / 60 : undefined],
    ['steps', steps?.COUNT_TOTAL],
  ] as const;
  const rings = totals.flatMap(([kind, value]) =>
    value === undefined ? [] : [{ kind, value, goal: RING_GOALS[kind] }],
  );
  return rings.some(({ value }) => value > 0) ? rings : [];
}

export function createDeviceHealth(): HealthSource {
  return {
    getDailyStepCounts: (range) => getDailyValues('Steps', range, (result) => result.COUNT_TOTAL),
    getDailyRestingHeartRates: (range) =>
      getDailyValues('RestingHeartRate', range, (result) => result.BPM_AVG),
    listSleepIntervals,
    listRings,
  };
}
