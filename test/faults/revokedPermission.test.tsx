import { screen, waitFor, within } from '@testing-library/react-native';

import { fillField, pressButton, renderApp } from '../renderApp';

async function revokePermission({ services, setLifecycle }, permission) {
  await setLifecycle('background');
  services.permissions.statuses[permission] = 'denied';
  await setLifecycle('active');
}

test.each(['calendar', 'health'])(
  'links to the settings in %s once its permission is revoked',
  async (area) => {
    const app = await renderApp({ path: `ask/area/${area}`, permissions: { [area]: 'granted' } });
    await screen.findByRole('button', { name: 'Back' });
    await revokePermission(app, area);
    expect(await screen.findByText('Enable in settings')).toBeOnTheScreen();
  },
);

test('hides the microphone of an open capture once speech is revoked', async () => {
  const app = await renderApp({ path: 'capture', permissions: { speech: 'granted' } });
  await screen.findByRole('button', { name: 'Dictate' });
  await revokePermission(app, 'speech');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Dictate' })).toBeNull());
});

test('keeps the text of an event form while the calendar is revoked and granted again', async () => {
  const app = await renderApp({ path: 'form/event', permissions: { calendar: 'granted' } });
  await fillField('Title', 'Lunch with Ana');
  await revokePermission(app, 'calendar');
  app.services.permissions.statuses.calendar = 'granted';
  await app.setLifecycle('active');
  expect(await screen.findByDisplayValue('Lunch with Ana')).toBeOnTheScreen();
});

test('starts a timer once notifications are revoked', async () => {
  const app = await renderApp({
    path: 'form/timer?label=Pasta&durationSec=600',
    permissions: { notifications: 'granted' },
  });
  await revokePermission(app, 'notifications');
  await pressButton('Start');
  expect(await within(await screen.findByTestId('card-timers')).findByText(/Pasta/)).toBeOnTheScreen();
});
