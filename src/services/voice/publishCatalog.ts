import { Mutex } from 'async-mutex';

import { buildVoiceCatalog, type VoiceCatalog } from '../../domain/voice/catalog';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { readLockSettings } from '../lock/lockSettings';
import type { Runtime } from '../runtime';
import type { VoiceService } from './voiceService';

interface Publication {
  lock: Mutex;
  /** Null while the contents of the system's stores are unknown: at launch, and after a failure. */
  catalog: VoiceCatalog | null;
}

const getPublication = memoizeByObject((_runtime: Runtime): Publication => ({
  lock: new Mutex(),
  catalog: null,
}));

async function updateSearchIndex(voice: VoiceService, previous: VoiceCatalog | null, next: VoiceCatalog) {
  if (!previous) await voice.clearIndex();
  const previousEntities = new Map(previous?.entities.map((entity) => [entity.url, entity]));
  const nextUrls = new Set(next.entities.map(({ url }) => url));
  const removedUrls = [...previousEntities.keys()].filter((url) => !nextUrls.has(url));
  const changedEntities = next.entities.filter(({ url, title, subtitle }) => {
    const entity = previousEntities.get(url);
    return entity?.title !== title || entity.subtitle !== subtitle;
  });
  if (removedUrls.length > 0) await voice.removeFromIndex(removedUrls);
  if (changedEntities.length > 0) await voice.indexEntities(changedEntities);
}

/** Brings the catalog and Spotlight up to date. Calls run in turn, so an older catalog never replaces a newer one. */
export function publishCatalog(runtime: Runtime): Promise<void> {
  const { voice, lock } = runtime.services;
  const publication = getPublication(runtime);
  return publication.lock.runExclusive(async () => {
    const previous = publication.catalog;
    const catalog = await buildVoiceCatalog(runtime.createContext(), await readLockSettings(lock));
    if (JSON.stringify(catalog) === JSON.stringify(previous)) return;
    publication.catalog = null;
    // Each store is updated even when the other fails, because either may hold a record that is now hidden.
    const results = await Promise.allSettled([
      voice.publishCatalog(catalog),
      updateSearchIndex(voice, previous, catalog),
    ]);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    publication.catalog = catalog;
  });
}
