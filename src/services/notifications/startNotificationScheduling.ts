import type { Unsubscribe } from '../../utils/emitter';
import { startDebouncedUpdate } from '../debouncedUpdate';
import { preferencesValue } from '../preferences';
import type { Runtime } from '../runtime';
import { notificationPreferencesValue } from './notificationValues';
import { updateNotifications } from './updateNotifications';

const SETTING_KEYS = [preferencesValue.key, notificationPreferencesValue.key];

/** Plans at launch and shortly after each burst of changes, so that planning is never part of a tap. */
export function startNotificationScheduling(runtime: Runtime): Unsubscribe {
  const update = startDebouncedUpdate(runtime.services.lifecycle, () => updateNotifications(runtime));
  const stopFunctions = [
    update.stop,
    runtime.dataChanges.subscribe(update.request),
    runtime.deviceValues.subscribe((key) => SETTING_KEYS.includes(key) && update.request()),
  ];
  update.request();
  return () => stopFunctions.forEach((stop) => stop());
}
