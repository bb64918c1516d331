import { Mutex } from 'async-mutex';

import type { QueryContext } from '../../domain/context';
import { getCollectionDefinition } from '../../domain/records/collections';
import { CHILD_COLLECTIONS, type CatalogType } from '../../domain/voice/catalog';
import type { ExposurePolicy } from '../../domain/voice/exposure';
import { yieldToEventLoop } from '../../utils/timeout';
import { includesTopic } from '../dataChange';
import type { Runtime } from '../runtime';
import { publishPage } from './publishPage';
import type { CatalogManifest } from './voiceService';

/** Raise it when the content or the paging of the catalog changes, so that every install rebuilds it. */
const FORMAT_VERSION = 1;
const SAMPLE_DATE = '2000-01-31';

/** Keeps one type of record up to date in the catalog and in Spotlight. Calls run in turn. */
export interface TypePublisher {
  publish(policy: ExposurePolicy): Promise<void>;
  clear(): Promise<void>;
}

/** A change of this key empties both stores of `type` at once, before any page is built again. */
function getExposureKey(policy: ExposurePolicy, type: CatalogType): string {
  const { area } = getCollectionDefinition(type);
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    isAreaEnabled: policy.enabledAreas.some((enabledArea) => enabledArea === area),
    includesHealth: area === 'health' && policy.includeHealthInVoice,
  });
}

/** Subtitles depend on the language, on the region's date format, and on the year, which they leave out. */
function getTextKey({ settings, formatter, today }: QueryContext): string {
  return [settings.language, formatter.formatCalendarDate(SAMPLE_DATE), today.slice(0, 4)].join(' ');
}

/**
 * All types share `stepLock`: Spotlight accepts one call at a time, and a screen's query then waits
 * behind one step at most.
 */
export function createTypePublisher(runtime: Runtime, type: CatalogType, stepLock: Mutex): TypePublisher {
  const { voice } = runtime.services;
  const childCollections = CHILD_COLLECTIONS[type] ?? [];
  const runLock = new Mutex();
  /** The exposure and text keys of the last publication. Null at launch, after a failure and after a write to `type`. */
  let publishedKey: string | null = null;

  runtime.dataChanges.subscribe((change) => {
    const isAffected = [type, ...childCollections].some((collection) => includesTopic(change, collection));
    if (isAffected && change.origin !== 'source') publishedKey = null;
  });

  // The manifest goes first, with the pages, so a launch after a crash between the two calls clears again.
  const clearStores = () =>
    stepLock.runExclusive(() => voice.clearPages(type).finally(() => voice.clearIndex(type)));

  async function loadManifest(exposureKey: string): Promise<CatalogManifest> {
    const manifest = await voice.readManifest(type).catch(() => null);
    if (manifest?.exposureKey === exposureKey) return manifest;
    await clearStores();
    const emptyManifest = { exposureKey, pageVersions: {} };
    await voice.writeManifest(type, emptyManifest);
    return emptyManifest;
  }

  async function loadPageVersions(textKey: string): Promise<Map<string, string>> {
    const versions = await stepLock.runExclusive(() =>
      runtime.repository.pages.listVersions(type, childCollections),
    );
    return new Map([...versions].map(([index, version]) => [index, `${version} ${textKey}`]));
  }

  async function publishChangedPages(policy: ExposurePolicy, exposureKey: string, textKey: string) {
    const manifest = await loadManifest(exposureKey);
    const { pageVersions } = manifest;
    const versions = await loadPageVersions(textKey);

    async function updatePage(index: string) {
      const wasInterrupted = pageVersions[index] === null;
      pageVersions[index] = null;
      await voice.writeManifest(type, manifest);
      await publishPage(runtime, policy, { type, index }, wasInterrupted);
      pageVersions[index] = versions.get(index);
      await voice.writeManifest(type, manifest);
    }

    const changedIndexes = [...new Set([...Object.keys(pageVersions), ...versions.keys()])].filter(
      (index) => pageVersions[index] !== versions.get(index),
    );
    const failures: unknown[] = [];
    for (const [position, index] of changedIndexes.entries()) {
      if (position > 0) await yieldToEventLoop();
      // A failure must not keep a deleted record in a later page.
      await stepLock.runExclusive(() => updatePage(index)).catch((error) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  }

  return {
    publish: (policy) =>
      runLock.runExclusive(async () => {
        const exposureKey = getExposureKey(policy, type);
        const textKey = getTextKey(runtime.createContext());
        if (publishedKey === exposureKey + textKey) return;
        // Set before the work, so that a write during it resets the key.
        publishedKey = exposureKey + textKey;
        try {
          await publishChangedPages(policy, exposureKey, textKey);
        } catch (error) {
          publishedKey = null;
          throw error;
        }
      }),
    clear: () =>
      runLock.runExclusive(() => {
        publishedKey = null;
        return clearStores();
      }),
  };
}
