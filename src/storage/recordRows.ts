import { getCollectionDefinition } from '../domain/records/collections';
import { parseStoredRecord, type StoredRecord } from '../domain/records/storedRecord';
import { splitIntoChunks } from '../utils/collections';
import { yieldToEventLoop } from '../utils/timeout';
import { writeSearchEntries } from './searchIndex';
import type { SqlDatabase } from './sqlDatabase';

export type RecordRow = Omit<StoredRecord, 'data'> & { data: string };

export const RECORD_COLUMNS = `record.id, record.collection, record.created_at AS createdAt,
  record.updated_at AS updatedAt, record.deleted_at AS deletedAt, record.data`;

const WRITE_BATCH_SIZE = 250;

// One statement per batch: each call to expo-sqlite crosses to a native thread.
const UPSERT_RECORDS = `
  INSERT INTO record
    (id, collection, created_at, updated_at, deleted_at, date, sort_key, parent_id, is_active, data, is_pending, sequence)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7,
    value ->> 8, value ->> 9, ?, key + 1 + (SELECT coalesce(max(sequence), 0) FROM record)
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET
    collection = excluded.collection, created_at = excluded.created_at, updated_at = excluded.updated_at,
    deleted_at = excluded.deleted_at, date = excluded.date, sort_key = excluded.sort_key,
    parent_id = excluded.parent_id, is_active = excluded.is_active, data = excluded.data,
    is_pending = excluded.is_pending, sequence = excluded.sequence`;

/** Text that is not JSON is wrapped, so that it survives and the record fails its schema. */
function parseData(json: string): StoredRecord['data'] {
  try {
    return JSON.parse(json) as StoredRecord['data'];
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

function prepareRecord(stored: StoredRecord) {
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
  ];
  return { id: stored.id, values, document };
}

/** Writes the records, their indexed columns and their search rows. Call inside a transaction, with distinct IDs. */
export async function writeRecordRows(
  database: SqlDatabase,
  records: readonly StoredRecord[],
  { isPending }: { isPending: boolean },
): Promise<void> {
  for (const [index, batch] of splitIntoChunks(records, WRITE_BATCH_SIZE).entries()) {
    if (index > 0) await yieldToEventLoop();
    const entries = batch.map(prepareRecord);
    await database.runAsync(UPSERT_RECORDS, [
      Number(isPending),
      JSON.stringify(entries.map(({ values }) => values)),
    ]);
    await writeSearchEntries(database, entries);
  }
}
