import { z } from 'zod';

import { compareStrings } from '../../utils/collections';
import type { Instant } from '../dates/localDate';
import type { StoredRecord } from '../records/storedRecord';

/** By device ID, the `updatedAt` of that device's last write in the history of this version. */
export type VersionVector = Record<string, Instant>;

/** A record as it travels between devices. */
export interface VersionedRecord extends StoredRecord {
  versionVector: VersionVector;
}

// Timestamps are compared as strings, which requires a fixed precision.
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** Checks the envelope only, so that collections and fields from a newer version pass through. */
export const storedRecordSchema = z.object({
  id: z.string().min(1),
  collection: z.string().min(1),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  data: z.record(z.string(), z.unknown()),
});

export const versionedRecordSchema = storedRecordSchema.extend({
  versionVector: z.record(z.string(), timestampSchema),
});

/** What remains of a purged tombstone: the fact of the deletion, without any content. */
export function isDeletionMarker({ deletedAt, data }: StoredRecord): boolean {
  return deletedAt !== null && Object.keys(data).length === 0;
}

function getTieBreakRank(record: StoredRecord): number {
  if (record.deletedAt === null) return 2;
  return isDeletionMarker(record) ? 1 : 0;
}

function serializeContent({ createdAt, deletedAt, data, versionVector }: VersionedRecord): string {
  return JSON.stringify([data, createdAt, deletedAt, versionVector]);
}

/**
 * Positive when `left` wins, and zero only for identical versions. The later `updatedAt` wins. On a
 * tie a live record beats a deletion, a marker beats its tombstone, and then the content decides.
 */
export function compareVersions(left: VersionedRecord, right: VersionedRecord): number {
  return (
    compareStrings(left.updatedAt, right.updatedAt) ||
    getTieBreakRank(left) - getTieBreakRank(right) ||
    compareStrings(serializeContent(left), serializeContent(right))
  );
}

export function isNewerVersion(
  candidate: VersionedRecord,
  current: VersionedRecord | null | undefined,
): boolean {
  return !current || compareVersions(candidate, current) > 0;
}

/** One version for each ID: the one that wins. */
export function keepLatestVersions(records: readonly VersionedRecord[]): VersionedRecord[] {
  const latestById = new Map<string, VersionedRecord>();
  for (const record of records) {
    if (isNewerVersion(record, latestById.get(record.id))) latestById.set(record.id, record);
  }
  return [...latestById.values()];
}
