import { z } from 'zod';

import { DAY_MS, type Instant } from '../dates/localDate';
import { TOMBSTONE_RETENTION_DAYS } from '../records/storedRecord';
import type { VersionedRecord } from './versionedRecord';

const RETENTION_MS = TOMBSTONE_RETENTION_DAYS * DAY_MS;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

const optionalText = z.string().nullable().default(null);

/** How far this device has synced. It is stored in the transactions that store the records. */
export const syncCheckpointSchema = z.object({
  isEnabled: z.boolean().default(true),
  /** Null until the device first meets a cloud. */
  accountId: optionalText,
  cursor: optionalText,
  lastSuccessAt: optionalText,
  lastReconciledAt: optionalText,
  /** The latest "delete everywhere" that this device knows of. */
  erasedAt: optionalText,
  /** Cloud entries that could not be decoded since the last full reconciliation. */
  corruptIds: z.array(z.string()).default([]),
});
export type SyncCheckpoint = z.output<typeof syncCheckpointSchema>;

export function createCheckpoint(values: Partial<SyncCheckpoint>): SyncCheckpoint {
  return syncCheckpointSchema.parse(values);
}

/** Counted from the last reconciliation, which covers a device that was away and repairs one that was not. */
export function isReconciliationDue({ cursor, lastReconciledAt }: SyncCheckpoint, now: Date): boolean {
  if (cursor === null || lastReconciledAt === null) return true;
  return Math.abs(now.getTime() - Date.parse(lastReconciledAt)) > RETENTION_MS;
}

/** Tombstones older than this are purged. It moves once a day, so that purges reach the cloud together. */
export function getPurgeCutoff(now: Date): Instant {
  return new Date(Math.floor(now.getTime() / DAY_MS) * DAY_MS - RETENTION_MS).toISOString();
}

/** Doubles with each failure in a row, and is never shorter than the cloud asked for. */
export function getRetryDelayMs(failureCount: number, retryAfterMs: number): number {
  return Math.max(retryAfterMs, Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1)));
}

export const ERASURE_ID = 'erasure';

/** Left in the emptied cloud, so that other devices can tell "delete everywhere" from a cloud that lost its data. */
export function buildErasureRecord(erasedAt: Instant): VersionedRecord {
  return {
    id: ERASURE_ID,
    collection: ERASURE_ID,
    createdAt: erasedAt,
    updatedAt: erasedAt,
    deletedAt: null,
    data: {},
    versionVector: {},
  };
}
