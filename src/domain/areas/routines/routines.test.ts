import { createTestRuntime } from '../../../../test/createTestRuntime';
import { applyCompletion } from '../../../services/applyCompletion';
import { putRecord } from '../../records/changes';
import { getRoutineCompletion, logRoutine, putRoutineLog, unlogRoutine } from './commands';
import { listDueRoutines, routinesQueries } from './queries';
import { calculateStreaks } from './schedule';

function createAppWithRoutine(schedule, logDates = []) {
  return createTestRuntime({
    records: [
      putRecord('routine', 'run', { title: 'Run', schedule }),
      ...logDates.map((date) => putRoutineLog('run', date)),
    ],
  });
}

// In January 2027, the 11th and the 18th are Mondays.
function calculateJanuaryStreaks(schedule, logDays, todayDay, firstWeekday = 1) {
  const buildDate = (day) => `2027-01-${String(day).padStart(2, '0')}`;
  return calculateStreaks(schedule, logDays.map(buildDate), { today: buildDate(todayDay), firstWeekday });
}

test.each([
  ['continues across a weekend on weekdays', 'weekdays', [14, 15, 18], 18, 3],
  ['ignores a weekend log on weekdays', 'weekdays', [15, 16, 18], 18, 2],
  ['holds on Saturday', 'weekdays', [14, 15], 16, 2],
  ['holds on Sunday', 'weekdays', [14, 15], 17, 2],
  ['ends on Saturday when Friday has no log', 'weekdays', [13, 14], 16, 0],
  ['holds while today has no log', 'daily', [10, 11], 12, 2],
  ['ends after a day without a log', 'daily', [9, 10], 12, 0],
  ['ignores a log after today', 'daily', [12, 13], 12, 1],
  ['counts a week with two logs once', 'weekly', [4, 12, 14], 20, 2],
  ['ends after a week without a log', 'weekly', [4], 18, 0],
])('the streak %s', (_, schedule, logDays, todayDay, expected) => {
  expect(calculateJanuaryStreaks(schedule, logDays, todayDay).current).toBe(expected);
});

test('splits weeks on the first weekday of the region', () => {
  expect(calculateJanuaryStreaks('weekly', [9, 10], 12, 0).current).toBe(2);
});

test('finds the longest streak before a gap', () => {
  expect(calculateJanuaryStreaks('daily', [1, 2, 3, 11, 12], 12).longest).toBe(3);
});

test.each([
  ['daily', ['2027-01-11'], '2027-01-12', [false]],
  ['daily', ['2027-01-12'], '2027-01-12', [true]],
  ['weekdays', [], '2027-01-16', []],
  ['weekly', ['2027-01-08'], '2027-01-12', [false]],
  ['weekly', ['2027-01-11'], '2027-01-12', []],
  ['weekly', ['2027-01-12'], '2027-01-12', [true]],
])(
  'a %s routine logged on %j is listed on %s with done states %j',
  async (schedule, logDates, date, expected) => {
    const { context } = await createAppWithRoutine(schedule, logDates);
    expect((await listDueRoutines(context, date)).map(({ isDone }) => isDone)).toEqual(expected);
  },
);

test('logs the date of a completion once when it is replayed on a later day', async () => {
  const { runtime, reader } = await createAppWithRoutine('daily');
  await applyCompletion(runtime, getRoutineCompletion('run', '2027-01-11'));
  await applyCompletion(runtime, getRoutineCompletion('run', '2027-01-11'));
  expect(await reader.listDates('routineLog')).toEqual(['2027-01-11']);
});

test('logs a day again after it was unlogged', async () => {
  const { runtime, reader } = await createAppWithRoutine('daily', ['2027-01-12']);
  await runtime.commitChanges(unlogRoutine('run', '2027-01-12'));
  await runtime.commitChanges((context) => logRoutine(context, 'run', '2027-01-12'));
  expect(await reader.listDates('routineLog')).toEqual(['2027-01-12']);
});

test('writes no log for a missing routine', async () => {
  const { context } = await createTestRuntime();
  expect(await logRoutine(context, 'run', '2027-01-12')).toEqual([]);
});

test('rejects a log after today', async () => {
  const { context } = await createAppWithRoutine('daily');
  await expect(logRoutine(context, 'run', '2027-01-13')).rejects.toThrow('must not be after today');
});

test('summarizes the progress of today', async () => {
  const { context } = await createAppWithRoutine('daily', ['2027-01-12']);
  expect(await routinesQueries.getSummary(context)).toBe('1 of 1 done');
});
