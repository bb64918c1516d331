import { screen, waitFor } from '@testing-library/react-native';

import { createFakeCalendar } from '../../../../dev/fakeCalendar';
import { pressControl, renderApp, waitUntilTextIsGone } from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';
import { buildDestinationUrl } from '../../../domain/widget/links';

const path = 'settings/widget';
const timer = putRecord('timer', 'tea', { label: 'Tea', durationSec: 60, remainingSec: 60 });
const records = [putRecord('routine', 'stretch', { title: 'Stretch' })];

test('switching an area off removes it from the preview', async () => {
  await renderApp({ records, path });
  await screen.findByText('Stretch');
  await pressControl('switch', 'Routines');
  await waitUntilTextIsGone('Stretch');
});

test('switching an area on publishes it', async () => {
  const { services } = await renderApp({ path });
  await pressControl('switch', 'Money');
  await waitFor(() => expect(services.widgets.snapshot?.selection).toContain('money'));
});

test('the Timers screen says when the lock-screen countdown is unavailable', async () => {
  const { environment } = await renderApp({ records: [timer], path: 'area/timers' });
  environment.failureModes.liveTimers = 'unsupported';
  await pressControl('button', 'Start: Tea');
  expect(await screen.findByText('No countdown on the lock screen')).toBeOnTheScreen();
});

test('does not offer Health', async () => {
  await renderApp({ path });
  await screen.findByRole('switch', { name: 'Money' });
  expect(screen.queryByRole('switch', { name: 'Health' })).toBeNull();
});

test("a row's link opens a reminder whose ID holds a slash", async () => {
  const calendar = createFakeCalendar({ scenario: 'empty', language: 'en', failureModes: {} });
  calendar.addReminder({ id: 'A1:b/c', title: 'Post the parcel' });
  const url = buildDestinationUrl({ type: 'reminder', id: 'A1:b/c' });
  await renderApp({
    path: url.replace('mirador://', ''),
    permissions: { reminders: 'granted' },
    services: { calendar },
  });
  expect(await screen.findByText('Post the parcel')).toBeOnTheScreen();
});
