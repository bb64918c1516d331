import { createTestRuntime } from '../../../test/createTestRuntime';
import { pauseTimer, startNewTimer, startTimer } from '../../domain/areas/timers/commands';
import { deleteAllData } from '../backup/deleteAllData';
import { updateLockSettings } from '../lock/lockSettings';
import { openRuntime } from '../runtime';
import { liveTimerStateValue, updateLiveTimers } from './updateLiveTimers';

async function createAppWithTimer(failureMode = undefined) {
  const app = await createTestRuntime({ services: { createId: () => 'tea' } });
  app.environment.failureModes.liveTimers = failureMode;
  async function commit(command) {
    await app.runtime.commitChanges(command);
    await updateLiveTimers(app.runtime);
  }
  await commit((context) => startNewTimer(context, { label: 'Tea', durationSec: 60 }));
  return { ...app, commit, liveTimers: app.services.liveTimers };
}

test('a running timer has a countdown that links to it', async () => {
  const { liveTimers } = await createAppWithTimer();
  expect(liveTimers.listShown()).toMatchObject([
    { title: 'Tea', endsAt: '2027-01-12T15:01:00.000Z', url: 'mirador://record/timer/tea' },
  ]);
});

test('resume starts a countdown to the new end', async () => {
  const { liveTimers, commit, clock } = await createAppWithTimer();
  clock.advanceBy(40_000);
  await commit((context) => pauseTimer(context, 'tea'));
  clock.advanceBy(60_000);
  await commit((context) => startTimer(context, 'tea'));
  expect(liveTimers.listShown()).toMatchObject([{ endsAt: '2027-01-12T15:02:00.000Z' }]);
});

test('a relaunch keeps the countdown that is already shown', async () => {
  const { liveTimers, services } = await createAppWithTimer();
  await updateLiveTimers(await openRuntime(services));
  expect(liveTimers.startCount).toBe(1);
});

test('app lock replaces the label with the length', async () => {
  const { liveTimers, services, runtime } = await createAppWithTimer();
  await updateLockSettings(services.lock, { lockEnabled: true });
  await updateLiveTimers(runtime);
  expect(liveTimers.listShown()).toMatchObject([{ title: '1 min timer' }]);
});

test('Delete all ends the countdown', async () => {
  const { liveTimers, runtime } = await createAppWithTimer();
  await deleteAllData(runtime, 'device');
  await updateLiveTimers(runtime);
  expect(liveTimers.listShown()).toEqual([]);
});

test('becomes available again once the system allows countdowns', async () => {
  const { runtime, environment } = await createAppWithTimer('unsupported');
  const getIsUnavailable = () => runtime.deviceValues.get(liveTimerStateValue).isUnavailable;
  const wasUnavailable = getIsUnavailable();
  environment.failureModes.liveTimers = undefined;
  await updateLiveTimers(runtime);
  expect([wasUnavailable, getIsUnavailable()]).toEqual([true, false]);
});
