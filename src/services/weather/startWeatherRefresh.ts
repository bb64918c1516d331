import type { Unsubscribe } from '../../utils/emitter';
import { preferencesValue } from '../preferences';
import type { Runtime } from '../runtime';
import { AUTOMATIC_RETRY_DELAY_MS, refreshWeather } from './refreshWeather';

/** Refreshes at launch, on return to the foreground, after a permission or area change, and while open. */
export function startWeatherRefresh(runtime: Runtime): Unsubscribe {
  // Only a storage or permission error rejects here, and the next trigger tries again.
  const refresh = () => void refreshWeather(runtime, 'automatic').catch(() => undefined);
  const interval = setInterval(refresh, AUTOMATIC_RETRY_DELAY_MS);
  const stopFunctions = [
    () => clearInterval(interval),
    runtime.dataChanges.subscribe(({ topics }) => topics === 'all' && refresh()),
    runtime.deviceValues.subscribe((key) => key === preferencesValue.key && refresh()),
  ];
  refresh();
  return () => stopFunctions.forEach((stop) => stop());
}
