import { applyChange } from '../domain/records/applyChange';
import type { RecordChange } from '../domain/records/changes';
import type { StoredRecord } from '../domain/records/storedRecord';
import type { LocalRepository } from '../storage/localRepository';
import { yieldToEventLoop } from '../utils/timeout';

const CHANGES_PER_YIELD = 500;

export interface CommitResult {
  records: StoredRecord[];
  /** Committing these undoes the commit. */
  inverseChanges: RecordChange[];
}

/** Validates, stamps and writes `changes` in one transaction. The caller holds the write lock. */
export async function writeChanges(
  repository: LocalRepository,
  changes: readonly RecordChange[],
  now: Date,
): Promise<CommitResult> {
  const storedRecords = await repository.getStoredRecords(changes.map(({ id }) => id));
  const changedRecords = new Map<string, StoredRecord>();
  const inverseChanges: RecordChange[] = [];
  for (const [index, change] of changes.entries()) {
    if ((index + 1) % CHANGES_PER_YIELD === 0) await yieldToEventLoop();
    const applied = applyChange(changedRecords.get(change.id) ?? storedRecords.get(change.id), change, now);
    if (!applied) continue;
    changedRecords.set(change.id, applied.record);
    inverseChanges.push(applied.inverseChange);
  }
  const records = [...changedRecords.values()];
  if (records.length > 0) await repository.saveRecords(records);
  return { records, inverseChanges: inverseChanges.reverse() };
}
