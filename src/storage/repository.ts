import type { StoredRecord } from '../domain/records/storedRecord';

export interface ChangeBatch<Item> {
  records: Item[];
  /** Identifies the entries that could not be decoded into a record. */
  corruptIds?: string[];
  /** Opaque. Pass it to the next `listChanges` call. */
  cursor: string | null;
  hasMore: boolean;
}

/** A store of records: the local database, or the user's private cloud. */
export interface Repository<Item extends StoredRecord = StoredRecord> {
  saveRecords(records: readonly Item[]): Promise<void>;
  /** The records written after `cursor`, tombstones included. Null starts from the beginning. */
  listChanges(cursor: string | null): Promise<ChangeBatch<Item>>;
  deleteAll(): Promise<void>;
}
