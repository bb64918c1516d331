import { Mutex } from 'async-mutex';

import { findNearestCity, loadCityList, type NamedLocation } from '../../domain/areas/weather/cities';
import { roundCoordinates } from '../../domain/areas/weather/forecast';
import type { Instant } from '../../domain/dates/localDate';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { applyTimeout } from '../../utils/timeout';
import { describeSourceChange } from '../dataChange';
import { getTranslator } from '../localization';
import type { Runtime } from '../runtime';
import { canLocateDevice, getCurrentCache } from './weatherReader';
import { ForecastError } from './weatherSource';
import {
  chosenCityValue,
  forecastRequestsValue,
  weatherCacheValue,
  weatherFailureValue,
  type WeatherFailure,
} from './weatherValues';

const MIN_FETCH_INTERVAL_MS = 30 * 60_000;
export const AUTOMATIC_RETRY_DELAY_MS = 5 * 60_000;
const SOURCE_TIMEOUT_MS = 15_000;
const MAX_LOGGED_REQUEST_COUNT = 20;

type RefreshTrigger = 'automatic' | 'background' | 'user';
type RefreshOutcome = 'updated' | 'upToDate' | 'failed' | 'retryDeferred' | 'inactive';

// Refreshes run one at a time, so that the second of two finds the first one's cache and sends nothing.
const getRefreshLock = memoizeByObject((_runtime: Runtime) => new Mutex());

/** False for an instant in the future, so that setting the clock back never suspends refreshing. */
function isWithin({ services }: Runtime, since: Instant, durationMs: number): boolean {
  const elapsedMs = services.getNow().getTime() - Date.parse(since);
  return elapsedMs >= 0 && elapsedMs < durationMs;
}

function isRetryDeferred(runtime: Runtime, trigger: RefreshTrigger): boolean {
  const failure = runtime.deviceValues.get(weatherFailureValue);
  if (!failure) return false;
  const minimumDelayMs = trigger === 'user' ? 0 : AUTOMATIC_RETRY_DELAY_MS;
  return isWithin(runtime, failure.failedAt, Math.max(failure.retryAfterMs, minimumDelayMs));
}

/** The name comes from the bundled list, because reverse geocoding would be a second network request. */
async function locateDevice({ services, deviceValues }: Runtime): Promise<NamedLocation> {
  const { lat, lon } = roundCoordinates(
    await applyTimeout(services.location.getPosition(), SOURCE_TIMEOUT_MS),
  );
  const cache = deviceValues.get(weatherCacheValue);
  if (cache?.location.lat === lat && cache.location.lon === lon) return cache.location;
  const names = findNearestCity(loadCityList(), { lat, lon })?.names ?? {
    en: getTranslator('en').t('weather.location.unnamed'),
    es: getTranslator('es').t('weather.location.unnamed'),
  };
  return { lat, lon, names };
}

async function fetchAndLog({ services, deviceValues }: Runtime, { lat, lon }: NamedLocation) {
  const requests = [
    { at: services.getNow().toISOString(), lat, lon },
    ...deviceValues.get(forecastRequestsValue),
  ];
  await deviceValues.set(forecastRequestsValue, requests.slice(0, MAX_LOGGED_REQUEST_COUNT));
  return applyTimeout(services.weather.fetch(lat, lon), SOURCE_TIMEOUT_MS);
}

async function recordFailure(
  { services, deviceValues }: Runtime,
  reason: WeatherFailure['reason'],
  retryAfterMs = 0,
): Promise<'failed'> {
  await deviceValues.set(weatherFailureValue, {
    reason,
    retryAfterMs,
    failedAt: services.getNow().toISOString(),
  });
  return 'failed';
}

async function updateCache(runtime: Runtime, trigger: RefreshTrigger): Promise<RefreshOutcome> {
  const { services, deviceValues, dataChanges } = runtime;
  const city = deviceValues.get(chosenCityValue);
  const isAreaEnabled = runtime.createContext().settings.enabledAreas.includes('weather');
  if (!isAreaEnabled && trigger !== 'user') return 'inactive';
  if (!city && !(await canLocateDevice(runtime))) return 'inactive';
  const cache = await getCurrentCache(runtime);
  if (cache && isWithin(runtime, cache.fetchedAt, MIN_FETCH_INTERVAL_MS)) return 'upToDate';
  if (isRetryDeferred(runtime, trigger)) return 'retryDeferred';

  // The location permission covers the foreground only, so the background task reuses the last area.
  const knownLocation = trigger === 'background' ? (city ?? cache?.location) : city;
  if (!knownLocation && trigger === 'background') return 'inactive';
  const location = knownLocation ?? (await locateDevice(runtime).catch(() => null));
  if (!location) return recordFailure(runtime, 'location');
  let forecast;
  try {
    forecast = await fetchAndLog(runtime, location);
  } catch (error) {
    if (error instanceof ForecastError) return recordFailure(runtime, error.reason, error.retryAfterMs);
    return recordFailure(runtime, 'network');
  }

  const fetchedAt = services.getNow().toISOString();
  const writes = [
    deviceValues.set(weatherCacheValue, { location, isDeviceLocation: !city, forecast, fetchedAt }),
    deviceValues.set(weatherFailureValue, null),
  ];
  dataChanges.emit(describeSourceChange('weather'));
  await Promise.all(writes);
  return 'updated';
}

/** Fetches the forecast unless the cache is under 30 minutes old. A failure leaves the cache as it is. */
export function refreshWeather(runtime: Runtime, trigger: RefreshTrigger): Promise<RefreshOutcome> {
  return getRefreshLock(runtime).runExclusive(() => updateCache(runtime, trigger));
}

/** Follows `city`, or the device's location when it is null, and fetches its forecast at once. */
export async function chooseWeatherLocation(runtime: Runtime, city: NamedLocation | null): Promise<void> {
  const { deviceValues, dataChanges } = runtime;
  const writes = [
    deviceValues.set(chosenCityValue, city && { ...roundCoordinates(city), names: city.names }),
  ];
  if (!isRetryDeferred(runtime, 'user')) writes.push(deviceValues.set(weatherFailureValue, null));
  dataChanges.emit(describeSourceChange('weather'));
  await Promise.all(writes);
  await refreshWeather(runtime, 'user');
}
