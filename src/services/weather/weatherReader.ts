import { advanceSnapshot } from '../../domain/areas/weather/forecast';
import type { WeatherReader } from '../../domain/areas/weather/types';
import { resolveSettings } from '../../domain/settings';
import { preferencesValue } from '../preferences';
import type { SourceDependencies } from '../runtime';
import { chosenCityValue, weatherCacheValue, type WeatherCache } from './weatherValues';

export async function canLocateDevice({ services }: SourceDependencies): Promise<boolean> {
  return (await services.permissions.getStatus('location')) === 'granted';
}

/** The cache, unless it is for another location than the one that the user follows now. */
export async function getCurrentCache(dependencies: SourceDependencies): Promise<WeatherCache | null> {
  const cache = dependencies.deviceValues.get(weatherCacheValue);
  const city = dependencies.deviceValues.get(chosenCityValue);
  if (!cache) return null;
  if (!city) return cache.isDeviceLocation && (await canLocateDevice(dependencies)) ? cache : null;
  return cache.location.lat === city.lat && cache.location.lon === city.lon
    ? { ...cache, location: city }
    : null;
}

export function createWeatherReader(dependencies: SourceDependencies): WeatherReader {
  const { services, deviceValues } = dependencies;
  return {
    async getSnapshot() {
      const cache = await getCurrentCache(dependencies);
      if (!cache) return null;
      const { language } = resolveSettings(deviceValues.get(preferencesValue), services.getRegion());
      const { lat, lon, names } = cache.location;
      return advanceSnapshot(
        { ...cache.forecast, lat, lon, cityName: names[language], fetchedAt: cache.fetchedAt },
        services.getNow(),
      );
    },
  };
}
