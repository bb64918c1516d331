import type { CatalogType, VoiceEntity } from '../../domain/voice/catalog';
import type { ExposedRecord } from '../../domain/voice/exposure';
import type { Unsubscribe } from '../../utils/emitter';

/** One action as an intent wrote it. `json` is not validated. */
export interface QueueEntry {
  id: string;
  json: string;
}

/** One file of the catalog: the entities of one page of `RecordPages`. */
export interface CatalogPage {
  type: CatalogType;
  index: string;
}

/** What the catalog and Spotlight hold of one type of record. */
export interface CatalogManifest {
  exposureKey: string;
  /** By page index. Null from the start of a page's update until both stores have it. */
  pageVersions: Record<string, string | null | undefined>;
}

export interface CatalogSettings {
  /** Whether entity queries refuse while the device is locked. */
  requiresUnlock: boolean;
}

/** Siri, Shortcuts, Spotlight and Handoff. */
export interface VoiceService {
  /** When false, no other member is called. */
  isSupported: boolean;
  writeCatalogSettings(settings: CatalogSettings): Promise<void>;
  /** Null before the first publication, and after the system has lost its Spotlight index. */
  readManifest(type: CatalogType): Promise<CatalogManifest | null>;
  writeManifest(type: CatalogType, manifest: CatalogManifest): Promise<void>;
  /** Empty for a page that has no file. */
  readPage(page: CatalogPage): Promise<VoiceEntity[]>;
  writePage(page: CatalogPage, entities: VoiceEntity[]): Promise<void>;
  /** Removes the manifest of `type`, and then its pages. */
  clearPages(type: CatalogType): Promise<void>;
  /** Has Siri read again the names that its phrases can contain. */
  refreshShortcuts(): Promise<void>;
  /** Adds or replaces Spotlight items, which are identified by their `url`. */
  indexEntities(domain: string, entities: VoiceEntity[]): Promise<void>;
  removeFromIndex(urls: string[]): Promise<void>;
  /** Removes the Spotlight items of `domain` and of its subdomains, such as `note.4` of `note`. */
  clearIndex(domain: string): Promise<void>;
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
