import type { WeatherSource } from '../../services/weather/weatherSource';

export function createDeviceWeather(): WeatherSource {
  return {};
}
