import { useCallback, useSyncExternalStore } from 'react';

import type { DeviceValue } from '../services/deviceValues';
import { showToast } from './toast';
import { useRuntime } from './useRuntime';

/** The current value and a setter. The setter reports a failed write in a toast. */
export function useDeviceValue<Value>(definition: DeviceValue<Value>): [Value, (value: Value) => void] {
  const { deviceValues, createContext } = useRuntime();
  const value = useSyncExternalStore(deviceValues.subscribe, () => deviceValues.get(definition));
  const setValue = useCallback(
    (nextValue: Value) => {
      deviceValues.set(definition, nextValue).catch(() => showToast(createContext().t('common.saveFailed')));
    },
    [deviceValues, createContext, definition],
  );
  return [value, setValue];
}
