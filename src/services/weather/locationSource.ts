import type { Coordinates } from '../../domain/areas/weather/types';

export interface LocationSource {
  /** The device's approximate position. Requires the location permission; rejects when there is no fix. */
  getPosition(): Promise<Coordinates>;
}
