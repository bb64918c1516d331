import { createTestRuntime } from '../../../test/createTestRuntime';
import { getLocationTime } from '../../domain/areas/weather/forecast';
import { updatePreferences } from '../preferences';
import { openRuntime } from '../runtime';
import { chooseWeatherLocation, refreshWeather } from './refreshWeather';
import { forecastRequestsValue, weatherFailureValue } from './weatherValues';

const MINUTE_MS = 60_000;
const LISBON = { lat: 38.7, lon: -9.1, names: { en: 'Lisbon', es: 'Lisboa' } };

const getSnapshot = (runtime) => runtime.createContext().sources.weather.getSnapshot();

async function createFetchedApp(options = {}) {
  const app = await createTestRuntime({ permissions: { location: 'granted' }, ...options });
  await refreshWeather(app.runtime, 'automatic');
  return app;
}

afterEach(() => setTimeZone('America/New_York'));

test('sends only coordinates rounded to one decimal', async () => {
  const { services } = await createFetchedApp();
  expect(services.weather.requests).toEqual([{ lat: 40.4, lon: -3.7 }]);
});

test('logs each request with its coordinates, failed ones included', async () => {
  const { runtime, clock, environment } = await createFetchedApp();
  environment.failureModes.weather = 'network';
  clock.advanceBy(MINUTE_MS);
  await chooseWeatherLocation(runtime, LISBON);
  expect(runtime.deviceValues.get(forecastRequestsValue)).toEqual([
    { at: '2027-01-12T15:01:00.000Z', lat: 38.7, lon: -9.1 },
    { at: '2027-01-12T15:00:00.000Z', lat: 40.4, lon: -3.7 },
  ]);
});

test('sends nothing without a location', async () => {
  const { services } = await createFetchedApp({ permissions: {} });
  expect(services.weather.requests).toEqual([]);
});

test('sends nothing while the area is switched off', async () => {
  const { runtime, services } = await createTestRuntime({ permissions: { location: 'granted' } });
  await updatePreferences(runtime.deviceValues, { disabledAreas: ['weather'] });
  await refreshWeather(runtime, 'automatic');
  expect(services.weather.requests).toEqual([]);
});

test.each([
  [29, 'upToDate'],
  [30, 'updated'],
  [-60, 'updated'],
])('after a restart and %i minutes on the clock, a refresh is %s', async (minutes, expected) => {
  const { services, clock } = await createFetchedApp();
  clock.advanceBy(minutes * MINUTE_MS);
  expect(await refreshWeather(await openRuntime(services), 'user')).toBe(expected);
});

test('sends one request for two simultaneous refreshes', async () => {
  const { runtime, services } = await createTestRuntime({ permissions: { location: 'granted' } });
  await Promise.all([refreshWeather(runtime, 'automatic'), refreshWeather(runtime, 'user')]);
  expect(services.weather.requests).toHaveLength(1);
});

test.each(['network', 'timeout', 'rateLimit', 'malformedReply', 'error'])(
  'keeps the cache on failure "%s"',
  async (mode) => {
    const { runtime, clock, environment } = await createFetchedApp();
    environment.failureModes.weather = mode;
    clock.advanceBy(45 * MINUTE_MS);
    await refreshWeather(runtime, 'user');
    expect(await getSnapshot(runtime)).toMatchObject({
      cityName: 'Madrid',
      fetchedAt: '2027-01-12T15:00:00.000Z',
    });
  },
);

test.each([
  ['network', 0, 'user', 'updated'],
  ['network', 4, 'automatic', 'retryDeferred'],
  ['network', 5, 'automatic', 'updated'],
  ['rateLimit', 9, 'user', 'retryDeferred'],
  ['rateLimit', 10, 'user', 'updated'],
])('after failure "%s" and %i minutes, a %s refresh is %s', async (mode, minutes, trigger, expected) => {
  const { runtime, clock, environment } = await createTestRuntime({ permissions: { location: 'granted' } });
  environment.failureModes.weather = mode;
  await refreshWeather(runtime, 'automatic');
  environment.failureModes.weather = undefined;
  clock.advanceBy(minutes * MINUTE_MS);
  expect(await refreshWeather(runtime, trigger)).toBe(expected);
});

test('reports a position that cannot be read', async () => {
  const { runtime, environment } = await createTestRuntime({ permissions: { location: 'granted' } });
  environment.failureModes.location = 'error';
  await refreshWeather(runtime, 'automatic');
  expect(runtime.deviceValues.get(weatherFailureValue).reason).toBe('location');
});

test('refreshes the last area in the background without reading the position', async () => {
  const { runtime, clock, environment } = await createFetchedApp();
  environment.failureModes.location = 'error';
  clock.advanceBy(60 * MINUTE_MS);
  expect(await refreshWeather(runtime, 'background')).toBe('updated');
});

test('hides the forecast for the device’s area once the permission is withdrawn', async () => {
  const { runtime, services } = await createFetchedApp();
  services.permissions.statuses.location = 'denied';
  expect(await getSnapshot(runtime)).toBeNull();
});

test('fetches a city chosen 5 minutes after a fetch at once', async () => {
  const { runtime, clock } = await createFetchedApp();
  clock.advanceBy(5 * MINUTE_MS);
  await chooseWeatherLocation(runtime, LISBON);
  expect(await getSnapshot(runtime)).toMatchObject({
    cityName: 'Lisbon',
    fetchedAt: '2027-01-12T15:05:00.000Z',
  });
});

test('never shows the previous city’s forecast for a new city', async () => {
  const { runtime, clock, environment } = await createFetchedApp();
  environment.failureModes.weather = 'network';
  clock.advanceBy(5 * MINUTE_MS);
  await chooseWeatherLocation(runtime, LISBON);
  expect(await getSnapshot(runtime)).toBeNull();
});

test.each([
  ['America/New_York', '2027-01-12', '2027-01-13', '9 h ago'],
  ['America/Los_Angeles', '2027-03-13', '2027-03-14', '8 h ago'],
  ['Europe/Madrid', '2027-10-30', '2027-10-31', '10 h ago'],
])(
  'in %s, a forecast from 22:00 starts at the new day and hour at 07:00',
  async (timeZone, fetchDate, nextDate, age) => {
    setTimeZone(timeZone);
    const { runtime, clock } = await createFetchedApp({ now: `${fetchDate}T22:00` });
    clock.setLocalTime(`${nextDate}T07:00`);
    const { formatter, now } = runtime.createContext();
    const snapshot = await getSnapshot(runtime);
    expect({
      firstDate: snapshot.daily[0].date,
      firstHour: getLocationTime(snapshot, snapshot.hourly[0]),
      age: formatter.formatAge(new Date(snapshot.fetchedAt), now),
    }).toEqual({ firstDate: nextDate, firstHour: '07:00', age });
  },
);
