import type { ActivityRing, SleepInterval } from '../src/domain/areas/health/types';
import {
  addDays,
  isInRange,
  toDate,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '../src/domain/dates/localDate';
import type { HealthSource } from '../src/services/health/healthSource';
import { hasSampleData, simulateFailure, type DevEnvironment } from './environment';

export interface FakeHealth extends HealthSource {
  stepCounts: Map<LocalDate, number>;
  restingHeartRates: Map<LocalDate, number>;
  rings: ActivityRing[];
  /** Both arguments are local times, `YYYY-MM-DDTHH:mm`. */
  addSleep(start: string, end: string): void;
}

/** From six days ago to today. */
const SAMPLE_DAYS = [
  { stepCount: 8120, heartRate: 60, bedTime: '23:20', wakeTime: '06:50' },
  { stepCount: 10_480, heartRate: 61, bedTime: '23:45', wakeTime: '06:50' },
  { stepCount: 6310, heartRate: 59, bedTime: '23:55', wakeTime: '06:40' },
  { stepCount: 12_640, heartRate: 63, bedTime: '23:50', wakeTime: '08:10' },
  { stepCount: 9878, heartRate: 62, bedTime: '23:30', wakeTime: '07:35' },
  { stepCount: 7670, heartRate: 65, bedTime: '23:40', wakeTime: '06:45' },
  { stepCount: 7412, heartRate: 62, bedTime: '23:55', wakeTime: '05:35' },
];

function addSampleData(health: FakeHealth, today: LocalDate): void {
  SAMPLE_DAYS.forEach(({ stepCount, heartRate, bedTime, wakeTime }, index) => {
    const date = addDays(today, index + 1 - SAMPLE_DAYS.length);
    health.stepCounts.set(date, stepCount);
    health.restingHeartRates.set(date, heartRate);
    health.addSleep(`${addDays(date, -1)}T${bedTime}`, `${date}T${wakeTime}`);
  });
  health.rings = [
    { kind: 'move', value: 390, goal: 500 },
    { kind: 'exercise', value: 18, goal: 30 },
    { kind: 'stand', value: 11, goal: 12 },
  ];
}

export function createFakeHealth(environment: DevEnvironment): FakeHealth {
  const sleepIntervals: SleepInterval[] = [];
  const parseLocalTime = (text: string) => toDate(text.slice(0, 10), text.slice(11)).getTime();

  async function readValues(values: Map<LocalDate, number>, range: DateRange) {
    await simulateFailure(environment, 'health');
    return new Map([...values].filter(([date]) => isInRange(date, range)));
  }

  const health: FakeHealth = {
    stepCounts: new Map(),
    restingHeartRates: new Map(),
    rings: [],
    addSleep: (start, end) =>
      void sleepIntervals.push({ startMs: parseLocalTime(start), endMs: parseLocalTime(end) }),
    getDailyStepCounts: (range) => readValues(health.stepCounts, range),
    getDailyRestingHeartRates: (range) => readValues(health.restingHeartRates, range),
    async listSleepIntervals({ from, to }) {
      await simulateFailure(environment, 'health');
      return sleepIntervals.filter(
        ({ startMs, endMs }) => endMs > toDate(from).getTime() && startMs < toDate(addDays(to, 1)).getTime(),
      );
    },
    async listRings() {
      await simulateFailure(environment, 'health');
      return health.rings;
    },
  };
  if (hasSampleData(environment)) addSampleData(health, toLocalDate(environment.getNow()));
  return health;
}
