import type { StoredRecord } from '../domain/records/storedRecord';

export interface ChangeBatch {
  records: StoredRecord[];
  /** Opaque. Pass it to the next `listChanges` call. */
  cursor: string | null;
  hasMore: boolean;
}

/** A store of records: the local database, or the user's private cloud. */
export interface Repository {
  saveRecords(records: readonly StoredRecord[]): Promise<void>;
  /** The records written after `cursor`, tombstones included. Null starts from the beginning. */
  listChanges(cursor: string | null): Promise<ChangeBatch>;
  deleteAll(): Promise<void>;
}
