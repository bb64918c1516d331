import { requireOptionalNativeModule } from 'expo';

import { Unsupported } from '../../domain/errors';
import type { VoiceService } from '../../services/voice/voiceService';

type NativeEvent = 'onQueueChange' | 'onContinuation';

/** Implemented in modules/mirador-voice. */
interface VoiceModule extends Pick<
  VoiceService,
  'removeFromIndex' | 'clearIndex' | 'readQueue' | 'acknowledgeEntry' | 'clearQueue'
> {
  writeCatalog(json: string): Promise<void>;
  indexEntities(json: string): Promise<void>;
  publishActivity(type: string, id: string, title: string, url: string): Promise<void>;
  withdrawActivity(): Promise<void>;
  takeContinuationUrl(): Promise<string | null>;
  addListener(event: NativeEvent, listener: () => void): { remove(): void };
}

/** The module exists only on iOS. */
export function createDeviceVoice(
  nativeModule = requireOptionalNativeModule<VoiceModule>('MiradorVoice'),
): VoiceService {
  function getModule(): VoiceModule {
    if (!nativeModule) throw new Unsupported('voice');
    return nativeModule;
  }

  function subscribeToEvent(event: NativeEvent, listener: () => void) {
    const subscription = getModule().addListener(event, listener);
    return () => subscription.remove();
  }

  return {
    isSupported: nativeModule !== null,
    publishCatalog: (catalog) => getModule().writeCatalog(JSON.stringify(catalog)),
    indexEntities: (entities) => getModule().indexEntities(JSON.stringify(entities)),
    removeFromIndex: (urls) => getModule().removeFromIndex(urls),
    clearIndex: () => getModule().clearIndex(),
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
