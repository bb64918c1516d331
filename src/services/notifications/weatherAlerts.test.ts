import { createPlannedApp } from '../../../test/notificationFixtures';
import { putRecord } from '../../domain/records/changes';
import { refreshInBackground } from '../refreshInBackground';
import { openRuntime } from '../runtime';
import { refreshWeather } from '../weather/refreshWeather';
import { updateNotifications } from './updateNotifications';

const rainRule = putRecord('weatherRule', 'rain', { metric: 'rainChance', op: '>', value: 60 });

afterEach(() => setTimeZone('America/New_York'));

test.each([
  ['America/New_York', '2027-01-12'],
  ['America/Los_Angeles', '2027-11-07'],
  ['Australia/Sydney', '2027-04-04'],
])('in %s, notifies once for forecasts of 80 then 85 with a restart between', async (timeZone, date) => {
  setTimeZone(timeZone);
  const { runtime, services, clock, listDelivered } = await createPlannedApp([rainRule], {
    now: `${date}T00:30`,
  });
  await refreshWeather(runtime, 'automatic');
  await updateNotifications(runtime);
  services.weather.dayOverrides = [{ rainChance: 85 }];
  clock.setLocalTime(`${date}T23:30`);
  await refreshInBackground(await openRuntime(services));
  expect(listDelivered()).toMatchObject([{ title: '80% chance of rain' }]);
});

test('notifies again on another day', async () => {
  const { runtime, clock, listDelivered } = await createPlannedApp([rainRule]);
  await refreshWeather(runtime, 'automatic');
  await updateNotifications(runtime);
  clock.setLocalTime('2027-01-13T10:00');
  await refreshInBackground(runtime);
  expect(listDelivered().map(({ id }) => id)).toEqual([
    'weatherAlert:rain:2027-01-12',
    'weatherAlert:rain:2027-01-13',
  ]);
});

test('cancels tomorrow’s alert when the forecast improves', async () => {
  const { runtime, services, clock, listPending } = await createPlannedApp([rainRule]);
  services.weather.dayOverrides = [{}, { rainChance: 90 }];
  await refreshWeather(runtime, 'automatic');
  await updateNotifications(runtime);
  services.weather.dayOverrides = [];
  clock.setLocalTime('2027-01-12T12:00');
  await refreshInBackground(runtime);
  expect(await listPending()).toEqual([]);
});

test('retries an alert that the system refused', async () => {
  const { runtime, services, listDelivered } = await createPlannedApp([rainRule]);
  await refreshWeather(runtime, 'automatic');
  jest
    .spyOn(services.notifications, 'schedule')
    .mockRejectedValueOnce(new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE'));
  await updateNotifications(runtime).catch(() => undefined);
  await updateNotifications(runtime);
  expect(listDelivered()).toHaveLength(1);
});
