import { createTestRuntime } from '../../../test/createTestRuntime';
import { pauseTimer, startNewTimer } from '../../domain/areas/timers/commands';
import { startTimerTracking } from './startTimerTracking';

async function createAppWithTrackedTimer() {
  const app = await createTestRuntime({ services: { createId: () => 'tea' } });
  jest.useFakeTimers();
  const stopTracking = startTimerTracking(app.runtime);
  await app.runtime.commitChanges((context) => startNewTimer(context, { label: 'Tea', durationSec: 60 }));
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...app,
    stopTracking,
    getState: async () => (await app.reader.getRecord('timer', 'tea')).state,
    async advanceTime(durationMs) {
      app.clock.advanceBy(durationMs);
      await jest.advanceTimersByTimeAsync(durationMs);
    },
  };
}

afterEach(() => jest.useRealTimers());

test.each([
  [59_999, 'running'],
  [60_000, 'finished'],
])('after %d ms a 60-second timer is %s', async (durationMs, expected) => {
  const app = await createAppWithTrackedTimer();
  await app.advanceTime(durationMs);
  expect(await app.getState()).toBe(expected);
});

test('leaves a paused timer unfinished', async () => {
  const app = await createAppWithTrackedTimer();
  await app.runtime.commitChanges((context) => pauseTimer(context, 'tea'));
  await app.advanceTime(120_000);
  expect(await app.getState()).toBe('paused');
});

test('finishes a timer that ended while the app was suspended', async () => {
  const app = await createAppWithTrackedTimer();
  app.clock.advanceBy(120_000);
  app.runtime.dataChanges.emit({ origin: 'source', topics: 'all' });
  await jest.advanceTimersByTimeAsync(0);
  expect(await app.getState()).toBe('finished');
});

test('tries again after a failed write', async () => {
  const app = await createAppWithTrackedTimer();
  await app.database.execAsync('PRAGMA query_only = ON');
  await app.advanceTime(60_000);
  await app.database.execAsync('PRAGMA query_only = OFF');
  await app.advanceTime(5000);
  expect(await app.getState()).toBe('finished');
});

test('writes nothing once tracking has stopped', async () => {
  const app = await createAppWithTrackedTimer();
  app.stopTracking();
  await app.advanceTime(60_000);
  expect(await app.getState()).toBe('running');
});
