import { useTranslation } from 'react-i18next';

import type { NamedLocation } from '../domain/areas/weather/cities';
import { advanceSnapshot } from '../domain/areas/weather/forecast';
import type { WeatherSnapshot } from '../domain/areas/weather/types';
import { chooseWeatherLocation, refreshWeather } from '../services/weather/refreshWeather';
import { chosenCityValue, weatherFailureValue, type WeatherFailure } from '../services/weather/weatherValues';
import { showToast } from './toast';
import { useDataQuery } from './useDataQuery';
import { useDeviceValue } from './useDeviceValue';
import { useNow } from './useNow';
import { usePermission } from './usePermission';
import { useRuntime } from './useRuntime';

type FailureReason = WeatherFailure['reason'];

export type WeatherState =
  | { status: 'loading' }
  | { status: 'noLocation' }
  | { status: 'failed'; reason: FailureReason }
  | { status: 'ready'; snapshot: WeatherSnapshot; now: Date; failureReason: FailureReason | null };

export function useWeather(): WeatherState {
  const now = useNow();
  const { data: snapshot, isError } = useDataQuery(['weatherSnapshot'], ({ sources }) =>
    sources.weather.getSnapshot(),
  );
  const { status: permissionStatus } = usePermission('location');
  const [city] = useDeviceValue(chosenCityValue);
  const [failure] = useDeviceValue(weatherFailureValue);

  if (isError) return { status: 'failed', reason: 'location' };
  if (snapshot) {
    return {
      status: 'ready',
      snapshot: advanceSnapshot(snapshot, now),
      now,
      failureReason: failure?.reason ?? null,
    };
  }
  if (snapshot === undefined || permissionStatus === undefined) return { status: 'loading' };
  if (!city && permissionStatus !== 'granted') return { status: 'noLocation' };
  return failure ? { status: 'failed', reason: failure.reason } : { status: 'loading' };
}

/** Refreshes at the user's request, and says why when nothing new arrives. */
export function useRefreshWeather(): () => Promise<void> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return async () => {
    try {
      const outcome = await refreshWeather(runtime, 'user');
      const failure = runtime.deviceValues.get(weatherFailureValue);
      if (outcome === 'upToDate') showToast(t('weather.upToDate'));
      else if (failure && outcome !== 'inactive') showToast(t(`weather.failures.${failure.reason}`));
    } catch {
      showToast(t('common.loadFailedTitle'));
    }
  };
}

/** Null follows the device's location. */
export function useChooseWeatherLocation(): (city: NamedLocation | null) => void {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (city) => void chooseWeatherLocation(runtime, city).catch(() => showToast(t('common.saveFailed')));
}
