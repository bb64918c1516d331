import { preferencesSchema } from '../../domain/settings';
import { preferencesValue } from '../preferences';
import type { Runtime } from '../runtime';

async function dismissNotifications({ services }: Runtime): Promise<void> {
  try {
    await services.notifications.dismissDelivered();
  } catch {
    // A TV has no notifications, and the erasure itself has already succeeded.
  }
}

/** Follows an erasure of the records: drops caches, drafts and history, and has every surface republish. */
export async function clearDeviceData(runtime: Runtime): Promise<void> {
  const { deviceValues, dataChanges } = runtime;
  try {
    const { language, isOnboarded } = deviceValues.get(preferencesValue);
    await deviceValues.clear([preferencesValue]);
    await deviceValues.set(preferencesValue, preferencesSchema.parse({ language, isOnboarded }));
  } finally {
    dataChanges.emit({ origin: 'local', topics: 'all', isErasure: true });
    await dismissNotifications(runtime);
  }
}
