import type { RecordReader } from '../domain/records/recordReader';
import type { StoredRecord } from '../domain/records/storedRecord';
import type { SearchReader } from '../domain/search/searchReader';
import type { ProgressListener } from '../utils/progress';
import { cacheRecordLists } from './cacheRecordLists';
import { createConnection } from './connection';
import { eraseRecords } from './eraseRecords';
import { migrateDatabase } from './migrations';
import { createRecordPages, type RecordPages } from './recordPages';
import {
  RECORD_COLUMNS,
  toStoredRecord,
  updateUnreadableIds,
  writeRecordRows,
  type RecordRow,
} from './recordRows';
import type { Repository } from './repository';
import { createSearchReader } from './searchIndex';
import type { SqlDatabase } from './sqlDatabase';
import { createSqlRecordReader } from './sqlRecordReader';
import { createSyncStore, type SyncStore } from './syncStore';

const CHANGE_BATCH_SIZE = 500;

export interface LocalRepository extends Repository {
  reader: RecordReader;
  search: SearchReader;
  pages: RecordPages;
  syncStore: SyncStore;
  /** One transaction, which is rolled back when `onProgress` throws. */
  saveRecords(records: readonly StoredRecord[], onProgress?: ProgressListener): Promise<void>;
  /** The stored form of these records by ID, tombstones and unreadable records included. */
  getStoredRecords(ids: readonly string[]): Promise<Map<string, StoredRecord>>;
  /**
   * Removes bookkeeping records from this device without a tombstone. The latest write is kept: sync
   * marks uploads by sequence number, and the next write would reuse that one.
   */
  discardRecords(ids: readonly string[]): Promise<void>;
  /** IDs of the records that queries have left out because they fail their schema. They stay stored. */
  unreadableRecordIds: ReadonlySet<string>;
}

/** Rejects when the file is not a database or is from a newer version. It never replaces the file. */
export async function openLocalRepository(database: SqlDatabase): Promise<LocalRepository> {
  const connection = createConnection(database);
  await migrateDatabase(connection);
  // Overwrites deleted content instead of leaving it in free pages.
  await connection.query('PRAGMA secure_delete = ON');
  const unreadableRecordIds = new Set<string>();
  const reader = createSqlRecordReader(connection, (id) => unreadableRecordIds.add(id));
  const syncStore = await createSyncStore(connection, unreadableRecordIds);

  return {
    reader: cacheRecordLists(reader, connection),
    search: createSearchReader(connection),
    pages: createRecordPages(connection),
    syncStore,
    unreadableRecordIds,

    async getStoredRecords(ids) {
      const rows = await connection.query<RecordRow>(
        `SELECT ${RECORD_COLUMNS} FROM json_each(?) CROSS JOIN record ON record.id = value`,
        [JSON.stringify(ids)],
      );
      return new Map(rows.map((row) => [row.id, toStoredRecord(row)]));
    },

    async saveRecords(records, onProgress) {
      const versions = records.map((record) => ({
        ...record,
        versionVector: { [syncStore.getDeviceId()]: record.updatedAt },
      }));
      const writtenRecords = await connection.runTransaction((transaction) =>
        writeRecordRows(transaction, versions, { syncState: 'pending', onProgress }),
      );
      updateUnreadableIds(unreadableRecordIds, writtenRecords);
    },

    async discardRecords(ids) {
      await connection.runTransaction((transaction) =>
        transaction.runAsync(
          `DELETE FROM record
           WHERE id IN (SELECT value FROM json_each(?)) AND sequence < (SELECT max(sequence) FROM record)`,
          [JSON.stringify(ids)],
        ),
      );
    },

    async listChanges(cursor) {
      const rows = await connection.query<RecordRow & { sequence: number }>(
        `SELECT ${RECORD_COLUMNS}, sequence FROM record WHERE sequence > ? ORDER BY sequence LIMIT ?`,
        [Number(cursor), CHANGE_BATCH_SIZE],
      );
      return {
        records: rows.map(toStoredRecord),
        cursor: rows.at(-1)?.sequence.toString() ?? cursor,
        hasMore: rows.length === CHANGE_BATCH_SIZE,
      };
    },

    async deleteAll() {
      await eraseRecords(connection, 'all');
      unreadableRecordIds.clear();
    },
  };
}
