import {
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryActivitySummary,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
} from '@kingstinct/react-native-healthkit';

import { createDeviceHealth } from './deviceHealth';
import { healthPermission } from './healthPermission';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ActivityMoveMode: { activeEnergy: 1, appleMoveTime: 2 },
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { asleepUnspecified: 1, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryActivitySummary: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
}));

const source = createDeviceHealth();
const RANGE = { from: '2027-01-11', to: '2027-01-12' };
const summary = {
  activityMoveMode: 1,
  activeEnergyBurned: { quantity: 390, unit: 'kcal' },
  activeEnergyBurnedGoal: { quantity: 500, unit: 'kcal' },
  appleExerciseTime: { quantity: 0, unit: 'min' },
  appleExerciseTimeGoal: { quantity: 0, unit: 'min' },
  appleStandHours: { quantity: 11, unit: 'count' },
  appleStandHoursGoal: { quantity: 12, unit: 'count' },
};

afterEach(() => setTimeZone('America/New_York'));

test('counts a walk that a phone and a watch both recorded once', async () => {
  queryStatisticsCollectionForQuantity.mockResolvedValue([
    {
      startDate: new Date(2027, 0, 12),
      sumQuantity: { quantity: 4000, unit: 'count' },
      sources: [{ name: 'iPhone' }, { name: 'Watch' }],
    },
  ]);
  expect([...(await source.getDailyStepCounts(RANGE))]).toEqual([['2027-01-12', 4000]]);
});

test.each([
  ['America/Los_Angeles', '2027-03-14', '2027-03-14T08:00:00Z', '2027-03-15T07:00:00Z'],
  ['Australia/Sydney', '2027-04-04', '2027-04-03T13:00:00Z', '2027-04-04T14:00:00Z'],
])('queries the whole local day of a daylight-saving change in %s', async (timeZone, date, start, end) => {
  setTimeZone(timeZone);
  queryStatisticsCollectionForQuantity.mockResolvedValue([]);
  await source.getDailyStepCounts({ from: date, to: date });
  expect(queryStatisticsCollectionForQuantity.mock.lastCall[4].filter.date).toEqual({
    startDate: new Date(start),
    endDate: new Date(end),
  });
});

test('leaves out a day without a heart rate', async () => {
  queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: new Date(2027, 0, 11), sources: [] },
    { startDate: new Date(2027, 0, 12), averageQuantity: { quantity: 61.6, unit: 'count/min' }, sources: [] },
  ]);
  expect([...(await source.getDailyRestingHeartRates(RANGE))]).toEqual([['2027-01-12', 62]]);
});

test('leaves out time in bed and time awake', async () => {
  queryCategorySamples.mockResolvedValue(
    [0, 1, 2, 3, 4, 5].map((value) => ({ value, startDate: new Date(value), endDate: new Date(value + 1) })),
  );
  expect((await source.listSleepIntervals(RANGE)).map(({ startMs }) => startMs)).toEqual([1, 3, 4, 5]);
});

test('leaves out a ring without a goal', async () => {
  queryActivitySummary.mockResolvedValue([summary]);
  expect(await source.listRings('2027-01-12')).toEqual([
    { kind: 'move', value: 390, goal: 500 },
    { kind: 'stand', value: 11, goal: 12 },
  ]);
});

test('reads the move ring in minutes when its mode is move time', async () => {
  queryActivitySummary.mockResolvedValue([
    {
      ...summary,
      activityMoveMode: 2,
      appleMoveTime: { quantity: 40, unit: 'min' },
      appleMoveTimeGoal: { quantity: 90, unit: 'min' },
    },
  ]);
  expect((await source.listRings('2027-01-12'))[0]).toEqual({ kind: 'moveTime', value: 40, goal: 90 });
});

test('reads no rings from an empty reply', async () => {
  queryActivitySummary.mockResolvedValue([]);
  expect(await source.listRings('2027-01-12')).toEqual([]);
});

test('passes the failure of a locked device on', async () => {
  queryCategorySamples.mockRejectedValue(new Error('Protected health data is inaccessible'));
  await expect(source.listSleepIntervals(RANGE)).rejects.toThrow('inaccessible');
});

test.each([
  [false, 1, 'unavailable'],
  [true, 1, 'undetermined'],
  [true, 2, 'granted'],
])('maps availability %s and request status %s to %s', async (isAvailable, requestStatus, expectedStatus) => {
  isHealthDataAvailable.mockReturnValue(isAvailable);
  getRequestStatusForAuthorization.mockResolvedValue(requestStatus);
  expect(await healthPermission.getStatus()).toBe(expectedStatus);
});
