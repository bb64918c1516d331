import { Mutex } from 'async-mutex';

import { CATALOG_TYPES } from '../../domain/voice/catalog';
import { awaitAll } from '../../utils/awaitAll';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { readLockSettings } from '../lock/lockSettings';
import type { Runtime } from '../runtime';
import { createTypePublisher } from './typePublisher';

const getPublication = memoizeByObject((runtime: Runtime) => {
  const stepLock = new Mutex();
  return {
    settingsLock: new Mutex(),
    publishers: CATALOG_TYPES.map((type) => createTypePublisher(runtime, type, stepLock)),
  };
});

/**
 * Brings the catalog and Spotlight up to date. The types advance side by side, so hiding health records
 * never waits for thousands of notes.
 */
export async function publishCatalog(runtime: Runtime): Promise<void> {
  const { voice, lock } = runtime.services;
  const { settingsLock, publishers } = getPublication(runtime);
  // The updates are queued under the lock, so that older settings never follow newer ones.
  const updates = await settingsLock.runExclusive(async () => {
    const { lockEnabled, includeHealthInVoice } = await readLockSettings(lock);
    const policy = { includeHealthInVoice, enabledAreas: runtime.createContext().settings.enabledAreas };
    const settingsUpdate = voice.writeCatalogSettings({ requiresUnlock: lockEnabled });
    await Promise.allSettled([settingsUpdate]);
    return [settingsUpdate, ...publishers.map((publisher) => publisher.publish(policy))];
  });
  await awaitAll(updates).finally(() => voice.refreshShortcuts());
}

/** Empties the catalog and Spotlight type by type, which is faster than publishing each emptied page. */
export function clearCatalog(runtime: Runtime): Promise<void> {
  return awaitAll(getPublication(runtime).publishers.map((publisher) => publisher.clear()));
}
