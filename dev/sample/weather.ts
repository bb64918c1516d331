import { putRecord } from '../../src/domain/records/changes';
import type { Runtime } from '../../src/services/runtime';
import { forecastRequestsValue, weatherCacheValue } from '../../src/services/weather/weatherValues';
import { hasSampleData } from '../environment';
import { buildFakeForecast } from '../fakeWeather';
import type { Scenario } from '../options';
import { getSampleId, type AreaSample } from './sampleContext';

const MADRID = { lat: 40.4, lon: -3.7 };
const CACHE_AGE_MINUTES = 12;
const OFFLINE_CACHE_AGE_MINUTES = 9 * 60;
const EARLIER_REQUEST_MINUTES = [0, 95, 660];

export const weatherSample: AreaSample = {
  buildSample: () => [
    putRecord('weatherRule', getSampleId('weatherRule', 'rain'), {
      metric: 'rainChance',
      op: '>',
      value: 60,
    }),
    putRecord('weatherRule', getSampleId('weatherRule', 'heat'), { metric: 'tempHigh', op: '>', value: 35 }),
    putRecord('weatherRule', getSampleId('weatherRule', 'frost'), { metric: 'tempLow', op: '<', value: 0 }),
  ],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};

export async function seedWeatherCache(
  { services, deviceValues }: Runtime,
  scenario: Scenario,
): Promise<void> {
  if (!hasSampleData({ scenario }) || scenario === 'denied') return;
  const ageMinutes = scenario === 'offline' ? OFFLINE_CACHE_AGE_MINUTES : CACHE_AGE_MINUTES;
  const getFetchTime = (minutesEarlier: number) =>
    new Date(services.getNow().getTime() - (ageMinutes + minutesEarlier) * 60_000);
  await deviceValues.set(weatherCacheValue, {
    location: { ...MADRID, names: { en: 'Madrid', es: 'Madrid' } },
    isDeviceLocation: true,
    forecast: buildFakeForecast(getFetchTime(0)),
    fetchedAt: getFetchTime(0).toISOString(),
  });
  await deviceValues.set(
    forecastRequestsValue,
    EARLIER_REQUEST_MINUTES.map((minutes) => ({ ...MADRID, at: getFetchTime(minutes).toISOString() })),
  );
}
