import { applyChange } from '../domain/records/applyChange';
import type { RecordChange } from '../domain/records/changes';
import type { StoredRecord } from '../domain/records/storedRecord';
import type { LocalRepository } from '../storage/localRepository';
import { ignoreProgress, scaleProgress, type ProgressListener } from '../utils/progress';
import { yieldToEventLoop } from '../utils/timeout';

const CHANGES_PER_YIELD = 500;
/** The part of a commit's duration that passes before its transaction begins. */
const VALIDATION_SHARE = 0.2;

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
  onProgress: ProgressListener = ignoreProgress,
): Promise<CommitResult> {
  const storedRecords = await repository.getStoredRecords(changes.map(({ id }) => id));
  const changedRecords = new Map<string, StoredRecord>();
  const inverseChanges: RecordChange[] = [];
  for (const [index, change] of changes.entries()) {
    if ((index + 1) % CHANGES_PER_YIELD === 0) {
      onProgress((index / changes.length) * VALIDATION_SHARE);
      await yieldToEventLoop();
    }
    const applied = applyChange(changedRecords.get(change.id) ?? storedRecords.get(change.id), change, now);
    if (!applied) continue;
    changedRecords.set(change.id, applied.record);
    inverseChanges.push(applied.inverseChange);
  }
  const records = [...changedRecords.values()];
  if (records.length > 0)
    await repository.saveRecords(records, scaleProgress(onProgress, VALIDATION_SHARE, 1));
  return { records, inverseChanges: inverseChanges.reverse() };
}
