import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import type { LocationSource } from '../../services/weather/locationSource';

const MAX_POSITION_AGE_MS = 30 * 60_000;

export function createDeviceLocation(): LocationSource {
  return {
    async getPosition() {
      const { coords } =
        (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await getCurrentPositionAsync({ accuracy: Accuracy.Lowest, mayShowUserSettingsDialog: false }));
      return { lat: coords.latitude, lon: coords.longitude };
    },
  };
}
