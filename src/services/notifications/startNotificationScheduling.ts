import type { Unsubscribe } from '../../utils/emitter';
import { preferencesValue } from '../preferences';
import type { Runtime } from '../runtime';
import { notificationPreferencesValue } from './notificationValues';
import { updateNotifications } from './updateNotifications';

const DEBOUNCE_MS = 400;
const SETTING_KEYS = [preferencesValue.key, notificationPreferencesValue.key];

/** Plans at launch and shortly after each burst of changes, so that planning is never part of a tap. */
export function startNotificationScheduling(runtime: Runtime): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateNow() {
    clearTimeout(timer);
    timer = undefined;
    // Each update starts from what the system holds, so the next one repairs a failure.
    updateNotifications(runtime).catch(() => undefined);
  }

  function requestUpdate() {
    clearTimeout(timer);
    timer = setTimeout(updateNow, DEBOUNCE_MS);
  }

  const stopFunctions = [
    () => clearTimeout(timer),
    runtime.dataChanges.subscribe(requestUpdate),
    runtime.deviceValues.subscribe((key) => SETTING_KEYS.includes(key) && requestUpdate()),
    // JavaScript timers stop in the background, and users often start a timer and lock the phone.
    runtime.services.lifecycle.subscribe((state) => state !== 'active' && timer !== undefined && updateNow()),
  ];
  requestUpdate();
  return () => stopFunctions.forEach((stop) => stop());
}
