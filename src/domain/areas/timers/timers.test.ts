import { createTestRuntime } from '../../../../test/createTestRuntime';
import { pauseTimer, resetTimer, saveTimer, startNewTimer, startTimer } from './commands';
import { formatCountdown, getRemainingSec } from './countdown';

async function createAppWithRunningTimer() {
  const app = await createTestRuntime({ services: { createId: () => 'tea' } });
  const runCommand = (command, ...parameters) =>
    app.runtime.commitChanges((context) => command(context, 'tea', ...parameters));
  await app.runtime.commitChanges((context) => startNewTimer(context, { label: 'Tea', durationSec: 60 }));
  return { ...app, runCommand, getTimer: () => app.reader.getRecord('timer', 'tea') };
}

test('stores the remainder and clears the end on pause', async () => {
  const app = await createAppWithRunningTimer();
  app.clock.advanceBy(40_000);
  await app.runCommand(pauseTimer);
  expect(await app.getTimer()).toMatchObject({ state: 'paused', remainingSec: 20, endsAt: null });
});

test('resumes with the remainder that it was paused at', async () => {
  const app = await createAppWithRunningTimer();
  app.clock.advanceBy(40_000);
  await app.runCommand(pauseTimer);
  app.clock.setLocalTime('2027-01-12T11:00');
  await app.runCommand(startTimer);
  expect(await app.getTimer()).toMatchObject({ state: 'running', endsAt: '2027-01-12T16:00:20.000Z' });
});

test('leaves a running timer unchanged when it is started again', async () => {
  const app = await createAppWithRunningTimer();
  app.clock.advanceBy(10_000);
  expect(await startTimer(app.runtime.createContext(), 'tea')).toEqual([]);
});

test('finishes a timer that is paused after its end', async () => {
  const app = await createAppWithRunningTimer();
  app.clock.advanceBy(61_000);
  await app.runCommand(pauseTimer);
  expect(await app.getTimer()).toMatchObject({ state: 'finished', remainingSec: 0 });
});

test('restores the full duration on reset', async () => {
  const app = await createAppWithRunningTimer();
  app.clock.advanceBy(40_000);
  await app.runCommand(resetTimer);
  expect(await app.getTimer()).toMatchObject({ state: 'idle', remainingSec: 60, endsAt: null });
});

test('keeps a timer running when its label changes', async () => {
  const app = await createAppWithRunningTimer();
  await app.runCommand(saveTimer, { label: 'Coffee', durationSec: 60 });
  expect(await app.getTimer()).toMatchObject({ label: 'Coffee', state: 'running' });
});

test('resets a timer when its duration changes', async () => {
  const app = await createAppWithRunningTimer();
  await app.runCommand(saveTimer, { label: 'Tea', durationSec: 90 });
  expect(await app.getTimer()).toMatchObject({ state: 'idle', remainingSec: 90 });
});

test('caps the remainder at the duration when the clock is set back', async () => {
  const app = await createAppWithRunningTimer();
  app.clock.setLocalTime('2027-01-10T10:00');
  expect(getRemainingSec(await app.getTimer(), app.clock.getNow())).toBe(60);
});

test('reuses a stopped timer with the same label and duration', async () => {
  const { runtime, reader } = await createTestRuntime();
  const setup = { label: '', durationSec: 300 };
  await runtime.commitChanges((context) => saveTimer(context, 'preset', setup));
  await runtime.commitChanges((context) => startNewTimer(context, setup));
  expect(await reader.listRecords('timer')).toMatchObject([{ id: 'preset', state: 'running' }]);
});

test.each([0, -5, 1.5, 86_401, NaN])('rejects a duration of %d seconds', async (durationSec) => {
  const { context } = await createTestRuntime();
  await expect(startNewTimer(context, { label: '', durationSec })).rejects.toThrow('must be an integer');
});

test.each([
  [0, '0:00'],
  [0.2, '0:01'],
  [545, '9:05'],
  [3599.5, '1:00:00'],
])('formats %d seconds as %s', (remainingSec, expected) => {
  expect(formatCountdown(remainingSec)).toBe(expected);
});
