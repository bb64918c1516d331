import Constants from 'expo-constants';
import { z } from 'zod';

import type { WeatherSource } from '../../services/weather/weatherSource';
import { createHttpWeather } from './httpWeather';

const extraSchema = z.object({
  forecastUrl: z.string().startsWith('https://', 'extra.forecastUrl in app.config.ts must be an HTTPS URL'),
});

export function createDeviceWeather(): WeatherSource {
  return createHttpWeather(extraSchema.parse(Constants.expoConfig?.extra).forecastUrl);
}
