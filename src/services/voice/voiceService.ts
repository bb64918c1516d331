import type { VoiceCatalog, VoiceEntity } from '../../domain/voice/catalog';
import type { ExposedRecord } from '../../domain/voice/exposure';
import type { Unsubscribe } from '../../utils/emitter';

/** One action as an intent wrote it. `json` is not validated. */
export interface QueueEntry {
  id: string;
  json: string;
}

/** Siri, Shortcuts, Spotlight and Handoff. */
export interface VoiceService {
  /** When false, no other member is called. */
  isSupported: boolean;
  publishCatalog(catalog: VoiceCatalog): Promise<void>;
  /** Adds or replaces Spotlight items, which are identified by their `url`. */
  indexEntities(entities: VoiceEntity[]): Promise<void>;
  removeFromIndex(urls: string[]): Promise<void>;
  clearIndex(): Promise<void>;
  readQueue(): Promise<QueueEntry[]>;
  acknowledgeEntry(id: string): Promise<void>;
  clearQueue(): Promise<void>;
  /** `listener` is called when an intent has added to the queue while JavaScript is running. */
  subscribeToQueue(listener: () => void): Unsubscribe;
  /** Publishes the on-screen record to Siri and Handoff. Null withdraws it. */
  setActivity(record: ExposedRecord | null): Promise<void>;
  /** `listener` receives the link of a Spotlight tap or a Handoff, including the one that launched the app. */
  subscribeToContinuations(listener: (url: string) => void): Unsubscribe;
}
