import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeLock } from '../../../../dev/fakeLock';
import { createFakeNotifications } from '../../../../dev/fakeNotifications';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { STRICTEST_LOCK_SETTINGS } from '../../../domain/lock/lockRules';
import { putRecord } from '../../../domain/records/changes';

const records = [
  putRecord('task', 'lease', {
    title: 'Sign the lease',
    notes: 'Bring a pen',
    dueDate: '2027-01-20',
    dueTime: '17:30',
  }),
];
const taskTarget = { type: 'record', collection: 'task', id: 'lease' };

function waitUntilPendingKinds({ notifications }, expectedKinds) {
  return waitFor(async () =>
    expect((await notifications.listPending()).map(({ kind }) => kind)).toEqual(expectedKinds),
  );
}

test('schedules once the permission is granted', async () => {
  const { services } = await renderApp({ records, path: 'settings/notifications' });
  await pressButton('Allow notifications');
  await waitUntilPendingKinds(services, ['task']);
});

test('cancels a kind when its switch is turned off', async () => {
  const { services } = await renderApp({
    records,
    path: 'settings/notifications',
    permissions: { notifications: 'granted' },
  });
  await waitUntilPendingKinds(services, ['task']);
  await pressControl('switch', 'Tasks');
  await waitUntilPendingKinds(services, []);
});

test('points to the system settings when the permission is denied', async () => {
  await renderApp({ path: 'settings/notifications', permissions: { notifications: 'denied' } });
  expect(await screen.findByRole('button', { name: 'Enable in settings' })).toBeOnTheScreen();
});

test('opens the record of a tap that launched the app', async () => {
  const notifications = createFakeNotifications({ failureModes: {}, getNow: () => new Date(0) });
  notifications.tap(taskTarget);
  await renderApp({ records, services: { notifications } });
  expect(await screen.findByText('Bring a pen')).toBeOnTheScreen();
});

test('opens Today from the morning summary', async () => {
  const { services } = await renderApp({ path: 'settings/notifications' });
  await screen.findByText('Morning summary');
  await act(() => services.notifications.tap({ type: 'today' }));
  await waitUntilTextIsGone('Morning summary');
});

test('asks before a tap closes a form with edits, then opens the record', async () => {
  const { services } = await renderApp({ records, path: 'form/task' });
  await fillField('Title', 'Half typed');
  await act(() => services.notifications.tap(taskTarget));
  await pressButton('Discard');
  expect(await screen.findByText('Bring a pen')).toBeOnTheScreen();
});

test('opens the record of a tap on the locked app after the unlock', async () => {
  const lock = createFakeLock({ failureModes: {} });
  Object.assign(lock, { settings: STRICTEST_LOCK_SETTINGS, authenticationResult: 'cancelled' });
  const { services } = await renderApp({ records, services: { lock } });
  await waitFor(() => expect(lock.promptReasons).toHaveLength(1));
  await act(() => services.notifications.tap(taskTarget));
  lock.authenticationResult = 'success';
  await pressButton(/^Unlock/);
  expect(await screen.findByText('Bring a pen')).toBeOnTheScreen();
});

test('opens the exact-alarm setting on a system that has one', async () => {
  const openExactAlarmSettings = jest.fn(async () => undefined);
  const notifications = createFakeNotifications({ failureModes: {}, getNow: () => new Date(0) });
  await renderApp({
    path: 'settings/notifications',
    services: { notifications: { ...notifications, openExactAlarmSettings } },
  });
  await pressButton(/^Alarms & reminders/);
  expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
});
