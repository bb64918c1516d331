import { requireOptionalNativeModule } from 'expo';

import { Unsupported } from '../../domain/errors';
import type { VoiceEntity } from '../../domain/voice/catalog';
import type { CatalogManifest, CatalogPage, VoiceService } from '../../services/voice/voiceService';

type NativeEvent = 'onQueueChange' | 'onContinuation';

/** Implemented in modules/mirador-voice. */
interface VoiceModule extends Pick<
  VoiceService,
  'refreshShortcuts' | 'removeFromIndex' | 'clearIndex' | 'readQueue' | 'acknowledgeEntry' | 'clearQueue'
> {
  readFile(path: string): Promise<string | null>;
  writeFile(path: string, json: string): Promise<void>;
  /** Removes a file or a directory, if it exists. */
  removeFile(path: string): Promise<void>;
  indexEntities(domain: string, json: string): Promise<void>;
  publishActivity(type: string, id: string, title: string, url: string): Promise<void>;
  withdrawActivity(): Promise<void>;
  takeContinuationUrl(): Promise<string | null>;
  addListener(event: NativeEvent, listener: () => void): { remove(): void };
}

// `CatalogStore` in modules/mirador-voice reads these paths.
const SETTINGS_PATH = 'catalog.json';
const getManifestPath = (type: string) => `catalog/manifests/${type}.json`;
const getTypeDirectory = (type: string) => `catalog/pages/${type}`;
const getPagePath = ({ type, index }: CatalogPage) => `${getTypeDirectory(type)}/${index}.json`;

/** The module exists only on iOS. */
export function createDeviceVoice(
  nativeModule = requireOptionalNativeModule<VoiceModule>('MiradorVoice'),
): VoiceService {
  function getModule(): VoiceModule {
    if (!nativeModule) throw new Unsupported('voice');
    return nativeModule;
  }

  async function readJson<Value>(path: string): Promise<Value | null> {
    const json = await getModule().readFile(path);
    return typeof json === 'string' ? (JSON.parse(json) as Value) : null;
  }

  const writeJson = (path: string, value: unknown) => getModule().writeFile(path, JSON.stringify(value));

  function subscribeToEvent(event: NativeEvent, listener: () => void) {
    const subscription = getModule().addListener(event, listener);
    return () => subscription.remove();
  }

  return {
    isSupported: nativeModule !== null,
    writeCatalogSettings: (settings) => writeJson(SETTINGS_PATH, settings),
    readManifest: (type) => readJson<CatalogManifest>(getManifestPath(type)),
    writeManifest: (type, manifest) => writeJson(getManifestPath(type), manifest),
    readPage: async (page) => (await readJson<VoiceEntity[]>(getPagePath(page))) ?? [],
    writePage: (page, entities) =>
      entities.length > 0
        ? writeJson(getPagePath(page), entities)
        : getModule().removeFile(getPagePath(page)),
    async clearPages(type) {
      await getModule().removeFile(getManifestPath(type));
      await getModule().removeFile(getTypeDirectory(type));
    },
    refreshShortcuts: () => getModule().refreshShortcuts(),
    indexEntities: (domain, entities) => getModule().indexEntities(domain, JSON.stringify(entities)),
    removeFromIndex: (urls) => getModule().removeFromIndex(urls),
    clearIndex: (domain) => getModule().clearIndex(domain),
    readQueue: () => getModule().readQueue(),
    acknowledgeEntry: (id) => getModule().acknowledgeEntry(id),
    clearQueue: () => getModule().clearQueue(),
    subscribeToQueue: (listener) => subscribeToEvent('onQueueChange', listener),
    setActivity: (record) =>
      record
        ? getModule().publishActivity(record.type, record.id, record.title, record.url)
        : getModule().withdrawActivity(),
    subscribeToContinuations(listener) {
      // Native code holds the link until it is taken, so one that launched the app is delivered once.
      async function deliverUrl() {
        const url = await getModule().takeContinuationUrl();
        if (url) listener(url);
      }
      const unsubscribe = subscribeToEvent('onContinuation', () => void deliverUrl());
      void deliverUrl();
      return unsubscribe;
    },
  };
}
