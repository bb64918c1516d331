import type { WeatherReader } from '../../domain/areas/weather/types';
import type { SourceDependencies } from '../runtime';

export function createWeatherReader(_dependencies: SourceDependencies): WeatherReader {
  return { getSnapshot: async () => null };
}
