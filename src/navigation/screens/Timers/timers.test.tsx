import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderApp, waitUntilTextIsGone } from '../../../../test/renderApp';
import { Unsupported } from '../../../domain/errors';
import { putRecord } from '../../../domain/records/changes';

const records = [putRecord('timer', 'tea', { label: 'Tea', durationSec: 60, remainingSec: 60 })];

// Started at 10:00 in New York by a process that has since been killed.
const runningRecords = [
  putRecord('timer', 'rice', {
    label: 'Rice',
    durationSec: 600,
    remainingSec: 600,
    state: 'running',
    endsAt: '2027-01-12T15:10:00.000Z',
  }),
];

test('starts a timer with a custom length', async () => {
  const { reader } = await renderApp({ path: 'form/timer' });
  await fillField('Name', 'Eggs');
  await fillField('Minutes', '6');
  await fillField('Seconds', '30');
  await pressButton('Start');
  await waitUntilTextIsGone('New timer');
  expect(await reader.listRecords('timer')).toMatchObject([
    { label: 'Eggs', durationSec: 390, state: 'running' },
  ]);
});

test('starts a preset with one tap', async () => {
  await renderApp({ path: 'area/timers' });
  await pressButton('Start 5 minutes');
  expect(await screen.findByRole('button', { name: 'Pause: 5 min timer' })).toBeOnTheScreen();
});

test('starts one timer for a double tap on a preset', async () => {
  const { reader } = await renderApp({ path: 'area/timers' });
  await pressButton('Start 5 minutes');
  await pressButton('Start 5 minutes');
  await screen.findAllByRole('timer');
  expect(await reader.countRecords('timer')).toBe(1);
});

test.each(['area/timers', 'record/timer/rice'])(
  'says on %s that the lock screen has no countdown',
  async (path) => {
    const liveTimers = {
      listHandles: async () => [],
      start: () => Promise.reject(new Unsupported('liveTimers')),
    };
    await renderApp({ records: runningRecords, path, services: { liveTimers } });
    expect(await screen.findByText('No countdown on the lock screen')).toBeOnTheScreen();
  },
);

test('shows an error for a length above 24 hours', async () => {
  await renderApp({ path: 'form/timer' });
  await fillField('Hours', '25');
  await pressButton('Start');
  expect(await screen.findByText('Choose a length between 1 second and 24 hours.')).toBeOnTheScreen();
});

test('shows an edit on the detail screen', async () => {
  await renderApp({ records, path: 'record/timer/tea' });
  await pressButton('Edit');
  await fillField('Minutes', '3');
  await pressButton('Save');
  expect(await screen.findByText('3:00')).toBeOnTheScreen();
});

test('restores a deleted timer with Undo', async () => {
  await renderApp({ records, path: 'area/timers' });
  await pressButton(/^Tea/);
  await pressButton('Delete timer');
  await screen.findByText(/^Tap a length above/);
  await pressButton('Undo');
  expect(await screen.findByText('Tea')).toBeOnTheScreen();
});

test('shows the remainder after a pause', async () => {
  const { clock } = await renderApp({ records, path: 'record/timer/tea' });
  await pressButton('Start: Tea');
  await screen.findByRole('button', { name: 'Pause: Tea' });
  clock.advanceBy(40_000);
  await pressButton('Pause: Tea');
  await screen.findByRole('button', { name: 'Resume: Tea' });
  expect(screen.getByText('0:20')).toBeOnTheScreen();
});

test('counts down as the clock advances', async () => {
  const { clock } = await renderApp({ records: runningRecords, path: 'record/timer/rice' });
  await screen.findByText('10:00');
  clock.advanceBy(1000);
  expect(await screen.findByText('9:59')).toBeOnTheScreen();
});

test('shows 6 minutes left when a 10-minute timer is reopened after 4', async () => {
  await renderApp({ records: runningRecords, now: '2027-01-12T10:04', path: 'record/timer/rice' });
  await screen.findByRole('button', { name: 'Pause: Rice' });
  expect(screen.getByText('6:00')).toBeOnTheScreen();
});

test('shows a timer as finished when it is reopened after its end', async () => {
  await renderApp({ records: runningRecords, now: '2027-01-12T10:30', path: 'record/timer/rice' });
  expect(await screen.findByText('Finished')).toBeOnTheScreen();
});
