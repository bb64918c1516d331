import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  aggregateGroupByPeriod,
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  readRecords,
} from 'react-native-health-connect';

import { createDeviceHealth } from './deviceHealth.android';
import { healthPermission } from './healthPermission.android';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  SleepStageType: { AWAKE: 1, OUT_OF_BED: 3 },
  aggregateGroupByPeriod: jest.fn(),
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const source = createDeviceHealth();
const RANGE = { from: '2027-01-11', to: '2027-01-12' };

function grantTypes(...recordTypes) {
  getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

function buildInterval(startMs, endMs) {
  return { startTime: new Date(startMs).toISOString(), endTime: new Date(endMs).toISOString() };
}

beforeEach(async () => {
  getSdkStatus.mockResolvedValue(3);
  await AsyncStorage.clear();
});

describe('reading', () => {
  test('counts a walk that a phone and a watch both recorded once', async () => {
    grantTypes('Steps');
    aggregateGroupByPeriod.mockResolvedValue([
      { startTime: '2027-01-12T00:00', result: { COUNT_TOTAL: 4000, dataOrigins: ['phone', 'watch'] } },
    ]);
    expect([...(await source.getDailyStepCounts(RANGE))]).toEqual([['2027-01-12', 4000]]);
  });

  test('reads a heart rate of 0 as no data', async () => {
    grantTypes('RestingHeartRate');
    aggregateGroupByPeriod.mockResolvedValue([
      { startTime: '2027-01-12T00:00', result: { BPM_AVG: 0, dataOrigins: [] } },
    ]);
    expect([...(await source.getDailyRestingHeartRates(RANGE))]).toEqual([]);
  });

  test('reads a type that was not granted as empty', async () => {
    grantTypes('Steps');
    readRecords.mockRejectedValue(new Error('SecurityException'));
    expect(await source.listSleepIntervals(RANGE)).toEqual([]);
  });

  test('passes a native failure on', async () => {
    grantTypes('Steps');
    aggregateGroupByPeriod.mockRejectedValue(new Error('Rate limited'));
    await expect(source.getDailyStepCounts(RANGE)).rejects.toThrow('Rate limited');
  });

  test('leaves out the awake stages of a session', async () => {
    grantTypes('SleepSession');
    const stages = [1, 2, 3, 4, 5, 6, 7].map((stage) => ({ stage, ...buildInterval(stage, stage + 1) }));
    readRecords.mockResolvedValue({ records: [{ ...buildInterval(1, 8), stages }] });
    expect((await source.listSleepIntervals(RANGE)).map(({ startMs }) => startMs)).toEqual([2, 4, 5, 6]);
  });

  test('reads sessions without stages from every page', async () => {
    grantTypes('SleepSession');
    readRecords
      .mockResolvedValueOnce({ records: [{ ...buildInterval(1, 2), stages: [] }], pageToken: 'next' })
      .mockResolvedValueOnce({ records: [{ ...buildInterval(3, 4), stages: [] }], pageToken: null });
    expect(await source.listSleepIntervals(RANGE)).toEqual([
      { startMs: 1, endMs: 2 },
      { startMs: 3, endMs: 4 },
    ]);
  });

  test('draws the granted totals against fixed goals', async () => {
    grantTypes('ActiveCaloriesBurned', 'ExerciseSession');
    aggregateRecord
      .mockResolvedValueOnce({ ACTIVE_CALORIES_TOTAL: { inKilocalories: 390 } })
      .mockResolvedValueOnce({ EXERCISE_DURATION_TOTAL: { inSeconds: 1080 } });
    expect(await source.listRings('2027-01-12')).toEqual([
      { kind: 'move', value: 390, goal: 500 },
      { kind: 'exercise', value: 18, goal: 30 },
    ]);
  });
});

describe('the permission', () => {
  test('is unavailable without Health Connect', async () => {
    getSdkStatus.mockResolvedValue(1);
    expect(await healthPermission.request()).toBe('unavailable');
  });

  test('is undetermined before the first request', async () => {
    grantTypes();
    expect(await healthPermission.getStatus()).toBe('undetermined');
  });

  test('is denied after a request that granted nothing', async () => {
    grantTypes();
    expect(await healthPermission.request()).toBe('denied');
  });

  test('is granted with one type', async () => {
    grantTypes('Steps');
    expect(await healthPermission.getStatus()).toBe('granted');
  });
});
