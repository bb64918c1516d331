import { screen, waitFor } from '@testing-library/react-native';

import { putRecord } from '../../src/domain/records/changes';
import { refreshInBackground } from '../../src/services/refreshInBackground';
import { pressButton, renderApp } from '../renderApp';

const permissions = { location: 'granted', notifications: 'granted' };

test('acceptance 10: shows the cached forecast with its age when offline', async () => {
  const { environment, clock, setLifecycle } = await renderApp({ permissions });
  await screen.findByText('Madrid · just now');
  environment.failureModes.weather = 'network';
  clock.setLocalTime('2027-01-12T12:00');
  await setLifecycle('active');
  await pressButton(/^Weather · Madrid/);
  await screen.findByText('Can’t reach the forecast. Check your connection.');
  expect(screen.getByText('Updated 2 h ago')).toBeOnTheScreen();
});

test('acceptance 11: notifies once that day for "rainChance > 60" and a forecast of 80%', async () => {
  const records = [putRecord('weatherRule', 'rain', { metric: 'rainChance', op: '>', value: 60 })];
  const { runtime, services, clock } = await renderApp({ records, permissions });
  await waitFor(() => expect(services.notifications.listDelivered()).toHaveLength(1));
  await screen.unmount();
  for (const time of ['11:00', '16:00', '23:59']) {
    clock.setLocalTime(`2027-01-12T${time}`);
    await refreshInBackground(runtime);
  }
  expect(services.notifications.listDelivered()).toMatchObject([
    { title: '80% chance of rain', body: 'Above your 60% alert' },
  ]);
});
