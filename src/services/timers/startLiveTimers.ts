import type { Unsubscribe } from '../../utils/emitter';
import { includesTopic } from '../dataChange';
import { subscribeToLockSettings } from '../lock/lockSettings';
import { preferencesValue } from '../preferences';
import type { Runtime } from '../runtime';
import { updateLiveTimers } from './updateLiveTimers';

/** Not debounced: iOS starts a Live Activity only in the foreground, and users lock the phone at once. */
export function startLiveTimers(runtime: Runtime): Unsubscribe {
  // Each update starts from what the system shows, so the next one repairs a failure.
  const update = () => void updateLiveTimers(runtime).catch(() => undefined);
  const stopFunctions = [
    runtime.dataChanges.subscribe((change) => includesTopic(change, 'timer') && update()),
    runtime.deviceValues.subscribe((key) => key === preferencesValue.key && update()),
    subscribeToLockSettings(runtime.services.lock, update),
  ];
  update();
  return () => stopFunctions.forEach((stop) => stop());
}
