import type { Coordinates } from '../src/domain/areas/weather/types';
import type { LocationSource } from '../src/services/weather/locationSource';
import { simulateFailure, type DevEnvironment } from './environment';

export interface FakeLocation extends LocationSource {
  /** Starts in the centre of Madrid. */
  position: Coordinates;
}

export function createFakeLocation(environment: DevEnvironment): FakeLocation {
  const location: FakeLocation = {
    position: { lat: 40.41678, lon: -3.70379 },
    async getPosition() {
      await simulateFailure(environment, 'location');
      return location.position;
    },
  };
  return location;
}
