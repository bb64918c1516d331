import type { LocationSource } from '../src/services/weather/locationSource';
import type { DevEnvironment } from './environment';

export function createFakeLocation(_environment: DevEnvironment): LocationSource {
  return {};
}
