import { getCollectionDefinition, isCollectionName } from '../domain/records/collections';
import { parseStoredRecord, type StoredRecord } from '../domain/records/storedRecord';
import type { VersionedRecord } from '../domain/sync/versionedRecord';
import { splitIntoChunks } from '../utils/collections';
import type { ProgressListener } from '../utils/progress';
import { yieldToEventLoop } from '../utils/timeout';
import { writeSearchEntries } from './searchIndex';
import type { SqlDatabase } from './sqlDatabase';

export type RecordRow = Omit<StoredRecord, 'data'> & { data: string };

export const RECORD_COLUMNS = `record.id, record.collection, record.created_at AS createdAt,
  record.updated_at AS updatedAt, record.deleted_at AS deletedAt, record.data`;

/** `unconfirmed` was synced once, and a full reconciliation has not yet found it in the cloud. */
export type SyncState = 'pending' | 'synced' | 'unconfirmed';

const WRITE_BATCH_SIZE = 250;

// One statement per batch: each call to expo-sqlite crosses to a native thread.
const UPSERT_RECORDS = `
  INSERT INTO record
    (id, collection, created_at, updated_at, deleted_at, date, sort_key, parent_id, is_active, data,
     version_vector, sync_state, sequence)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7,
    value ->> 8, value ->> 9, value ->> 10, ?, key + 1 + (SELECT coalesce(max(sequence), 0) FROM record)
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET
    collection = excluded.collection, created_at = excluded.created_at, updated_at = excluded.updated_at,
    deleted_at = excluded.deleted_at, date = excluded.date, sort_key = excluded.sort_key,
    parent_id = excluded.parent_id, is_active = excluded.is_active, data = excluded.data,
    sync_state = excluded.sync_state, sequence = excluded.sequence,
    version_vector = iif(
      excluded.sync_state = 'pending', json_patch(version_vector, excluded.version_vector), excluded.version_vector)`;

/** Text that is not a JSON object is wrapped, so that it survives and the record fails its schema. */
function parseData(json: string): StoredRecord['data'] {
  try {
    return json.startsWith('{') ? (JSON.parse(json) as StoredRecord['data']) : { unreadableData: json };
  } catch {
    return { unreadableData: json };
  }
}

export function toStoredRecord({
  id,
  collection,
  createdAt,
  updatedAt,
  deletedAt,
  data,
}: RecordRow): StoredRecord {
  return { id, collection, createdAt, updatedAt, deletedAt, data: parseData(data) };
}

function prepareRecord(stored: VersionedRecord) {
  const record = parseStoredRecord(stored);
  const definition = record && getCollectionDefinition(record.collection);
  const { date, sortKey, parentId, isActive = true } = (record && definition?.getIndexValues(record)) ?? {};
  const document =
    record && definition && stored.deletedAt === null ? definition.getSearchDocument(record) : null;
  const values = [
    stored.id,
    stored.collection,
    stored.createdAt,
    stored.updatedAt,
    stored.deletedAt,
    date,
    sortKey ?? stored.createdAt,
    parentId,
    Number(isActive),
    JSON.stringify(stored.data),
    JSON.stringify(stored.versionVector),
  ];
  const isUnreadable = !record && stored.deletedAt === null && isCollectionName(stored.collection);
  return { id: stored.id, values, document, isUnreadable };
}

export interface WriteOptions {
  /** A pending write adds its version vector to the stored one; a synced write replaces it. */
  syncState: Exclude<SyncState, 'unconfirmed'>;
  /** Called after each batch. */
  onProgress?: ProgressListener;
}

export interface WrittenRecord {
  id: string;
  isUnreadable: boolean;
}

/** Writes the records, their indexed columns and their search rows. Call inside a transaction, with distinct IDs. */
export async function writeRecordRows(
  database: SqlDatabase,
  records: readonly VersionedRecord[],
  { syncState, onProgress }: WriteOptions,
): Promise<WrittenRecord[]> {
  const writtenRecords: WrittenRecord[] = [];
  for (const [index, batch] of splitIntoChunks(records, WRITE_BATCH_SIZE).entries()) {
    if (index > 0) await yieldToEventLoop();
    const entries = batch.map(prepareRecord);
    await database.runAsync(UPSERT_RECORDS, [syncState, JSON.stringify(entries.map(({ values }) => values))]);
    await writeSearchEntries(database, entries);
    for (const { id, isUnreadable } of entries) writtenRecords.push({ id, isUnreadable });
    onProgress?.(writtenRecords.length / records.length);
  }
  return writtenRecords;
}

/** Call after the commit, since a rollback cannot undo a change to `unreadableRecordIds`. */
export function updateUnreadableIds(
  unreadableRecordIds: Set<string>,
  writtenRecords: readonly WrittenRecord[],
): void {
  for (const { id, isUnreadable } of writtenRecords) {
    if (isUnreadable) unreadableRecordIds.add(id);
    else unreadableRecordIds.delete(id);
  }
}
