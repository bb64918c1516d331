import { getNextTimestamp } from '../records/applyChange';
import type { StoredRecord } from '../records/storedRecord';

/** `recovered` was deleted here, and `kept` is the same or newer here. */
export const RESTORE_OUTCOMES = ['added', 'updated', 'recovered', 'kept'] as const;
export type RestoreOutcome = (typeof RESTORE_OUTCOMES)[number];

export interface RestoreStep {
  outcome: RestoreOutcome;
  /** Null when nothing is written. */
  record: StoredRecord | null;
}

/** A restore never deletes, and never replaces a record with an older version. */
export function planRestore(exported: StoredRecord, local: StoredRecord | undefined, now: Date): RestoreStep {
  if (!local) return { outcome: 'added', record: exported };
  if (exported.deletedAt !== null) return { outcome: 'kept', record: null };
  if (local.deletedAt !== null) {
    // Stamped after the deletion, so that the deletion does not win again on the next sync.
    return {
      outcome: 'recovered',
      record: { ...exported, updatedAt: getNextTimestamp(now, local.updatedAt) },
    };
  }
  if (exported.updatedAt > local.updatedAt) return { outcome: 'updated', record: exported };
  return { outcome: 'kept', record: null };
}
