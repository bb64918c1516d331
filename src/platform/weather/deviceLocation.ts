import type { LocationSource } from '../../services/weather/locationSource';

export function createDeviceLocation(): LocationSource {
  return {};
}
