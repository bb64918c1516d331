import type { WeatherSource } from '../src/services/weather/weatherSource';
import type { DevEnvironment } from './environment';

export function createFakeWeather(_environment: DevEnvironment): WeatherSource {
  return {};
}
