import { preferencesSchema } from '../../domain/settings';
import { preferencesValue } from '../preferences';
import type { Runtime } from '../runtime';

/** Follows an erasure of the records: drops caches, drafts and history, and has every surface republish. */
export async function clearDeviceData({ deviceValues, dataChanges }: Runtime): Promise<void> {
  try {
    const { language, isOnboarded } = deviceValues.get(preferencesValue);
    await deviceValues.clear([preferencesValue]);
    await deviceValues.set(preferencesValue, preferencesSchema.parse({ language, isOnboarded }));
  } finally {
    dataChanges.emit({ origin: 'local', topics: 'all', isErasure: true });
  }
}
