import type { Instant } from '../dates/localDate';
import { getCollectionDefinition, isCollectionName, type AnyRecord } from './collections';
import type { RecordMetadata } from './defineCollection';

/**
 * A record as it is stored, synced and exported. `collection` and `data` are not validated, so a
 * record written by a newer version passes through this one unchanged.
 */
export interface StoredRecord extends RecordMetadata {
  collection: string;
  /** Set on a tombstone. */
  deletedAt: Instant | null;
  data: Record<string, unknown>;
}

export const TOMBSTONE_RETENTION_DAYS = 30;

/** Null when the collection is unknown or `data` fails its schema. */
export function parseStoredRecord({
  collection,
  id,
  createdAt,
  updatedAt,
  data,
}: StoredRecord): AnyRecord | null {
  if (!isCollectionName(collection)) return null;
  const result = getCollectionDefinition(collection).schema.safeParse(data);
  if (!result.success) return null;
  return Object.assign(result.data, { collection, id, createdAt, updatedAt }) as AnyRecord;
}
