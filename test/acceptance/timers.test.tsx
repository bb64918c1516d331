import { screen, waitFor } from '@testing-library/react-native';

import { putRecord } from '../../src/domain/records/changes';
import { pressButton, renderApp } from '../renderApp';

const records = [putRecord('timer', 'tea', { label: 'Tea', durationSec: 60, remainingSec: 60 })];

async function startAndPauseAfter40Seconds() {
  const app = await renderApp({
    records,
    path: 'record/timer/tea',
    permissions: { notifications: 'granted' },
  });
  const { liveTimers, notifications } = app.services;
  const waitUntilEndsAre = (expectedEnds) =>
    waitFor(async () => {
      const pending = await notifications.listPending();
      expect({
        countdown: liveTimers.listShown().map(({ endsAt }) => endsAt),
        notification: pending.filter(({ kind }) => kind === 'timer').map(({ fireAt }) => fireAt),
      }).toEqual({ countdown: expectedEnds, notification: expectedEnds });
    });

  await pressButton('Start: Tea');
  await waitUntilEndsAre(['2027-01-12T15:01:00.000Z']);
  app.clock.advanceBy(40_000);
  await pressButton('Pause: Tea');
  await screen.findByRole('button', { name: 'Resume: Tea' });
  return { ...app, waitUntilEndsAre };
}

test('acceptance 7: a 60 s timer paused after 40 s is paused with 20 s remaining', async () => {
  const { reader } = await startAndPauseAfter40Seconds();
  expect(await reader.getRecord('timer', 'tea')).toMatchObject({
    state: 'paused',
    remainingSec: 20,
    endsAt: null,
  });
});

test('acceptance 7: pause ends the lock-screen countdown and cancels the end notification', async () => {
  const { waitUntilEndsAre } = await startAndPauseAfter40Seconds();
  await waitUntilEndsAre([]);
});

test('acceptance 7: resume restarts the countdown and the end notification', async () => {
  const { clock, waitUntilEndsAre } = await startAndPauseAfter40Seconds();
  clock.advanceBy(60_000);
  await pressButton('Resume: Tea');
  await waitUntilEndsAre(['2027-01-12T15:02:00.000Z']);
});
