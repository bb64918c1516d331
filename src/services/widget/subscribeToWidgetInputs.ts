import type { Unsubscribe } from '../../utils/emitter';
import { subscribeToLockSettings } from '../lock/lockSettings';
import { preferencesValue } from '../preferences';
import type { Runtime } from '../runtime';
import { widgetAreasValue } from './widgetValues';

const SETTING_KEYS = [preferencesValue.key, widgetAreasValue.key];

/** Calls `listener` after each change that can alter the result of `loadWidgetSnapshot`. */
export function subscribeToWidgetInputs(runtime: Runtime, listener: () => void): Unsubscribe {
  const stopFunctions = [
    runtime.dataChanges.subscribe(listener),
    runtime.deviceValues.subscribe((key) => SETTING_KEYS.includes(key) && listener()),
    subscribeToLockSettings(runtime.services.lock, listener),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
