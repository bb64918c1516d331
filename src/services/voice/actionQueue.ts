import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { CommandError } from '../../domain/errors';
import type { CollectionName } from '../../domain/records/collections';
import { parseVoiceAction, type VoiceAction } from '../../domain/voice/actions';
import { getReceiptId, runVoiceActionOnce } from '../../domain/voice/commands';
import { compareStrings } from '../../utils/collections';
import type { Unsubscribe } from '../../utils/emitter';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { defineDeviceValue } from '../deviceValues';
import type { Runtime } from '../runtime';
import { applyVoiceAction } from './applyVoiceAction';
import type { QueueEntry } from './voiceService';

const failedEntrySchema = z.object({ id: z.string(), json: z.string(), reason: z.string() });
export type FailedEntry = z.output<typeof failedEntrySchema>;

/** An entry stays here until the user dismisses it or a retry succeeds. */
export const failedEntriesValue = defineDeviceValue('failedVoiceActions', z.array(failedEntrySchema), []);

const getQueueLock = memoizeByObject((_runtime: Runtime) => new Mutex());

/** Resolves to null on success, and otherwise to the reason in the user's words. */
async function attemptAction(runtime: Runtime, action: VoiceAction | null): Promise<string | null> {
  const { t, reader } = runtime.createContext();
  if (!action) return t('voice.failures.unreadable');
  try {
    await applyVoiceAction(runtime, action, runVoiceActionOnce);
    return null;
  } catch (error) {
    if (error instanceof z.ZodError) return t('voice.failures.outOfRange');
    if (!(error instanceof CommandError)) return t('common.saveFailed');
    const isTargetMissing = 'target' in action && (await reader.getRecords([action.target.id])).length === 0;
    return isTargetMissing
      ? t('voice.failures.targetMissing', { title: action.target.title })
      : error.userMessage;
  }
}

/** Adds or replaces the failure of `entry`. A null `reason` removes it. */
export function storeOutcome({ deviceValues }: Runtime, { id, json }: QueueEntry, reason: string | null) {
  const otherEntries = deviceValues.get(failedEntriesValue).filter((entry) => entry.id !== id);
  return deviceValues.set(
    failedEntriesValue,
    reason === null ? otherEntries : [...otherEntries, { id, json, reason }],
  );
}

/** Call once every applied entry has left the queue. Only a failed entry can then be applied again. */
async function pruneReceipts({ repository, deviceValues, writeLock }: Runtime): Promise<void> {
  const retainedIds = new Set(deviceValues.get(failedEntriesValue).map(({ id }) => getReceiptId(id)));
  const receipts = await repository.reader.listRecords('voiceReceipt', { where: { origin: null } });
  const prunedIds = receipts.map(({ id }) => id).filter((id) => !retainedIds.has(id));
  if (prunedIds.length > 0) await writeLock.runExclusive(() => repository.discardRecords(prunedIds));
}

/** Applies the queued actions, oldest first. An entry leaves the queue only after its outcome is stored. */
export function drainActionQueue(runtime: Runtime): Promise<void> {
  const { voice } = runtime.services;
  return getQueueLock(runtime).runExclusive(async () => {
    const entries = (await voice.readQueue())
      .map((entry) => ({ ...entry, action: parseVoiceAction(entry.json) }))
      .sort((left, right) => compareStrings(left.action?.spokenAt ?? '', right.action?.spokenAt ?? ''));
    for (const entry of entries) {
      // The user may already have corrected a failure by hand, so only the user retries it.
      const failedEntry = runtime.deviceValues.get(failedEntriesValue).find(({ id }) => id === entry.id);
      const reason = failedEntry?.reason ?? (await attemptAction(runtime, entry.action));
      if (reason !== null) await storeOutcome(runtime, entry, reason);
      await voice.acknowledgeEntry(entry.id);
    }
    await pruneReceipts(runtime);
  });
}

/** Resolves to null on success, and otherwise to the reason. */
export function retryFailedEntry(runtime: Runtime, entry: FailedEntry): Promise<string | null> {
  return getQueueLock(runtime).runExclusive(async () => {
    // After a second tap the entry is gone, and its receipt may be too.
    if (!runtime.deviceValues.get(failedEntriesValue).some(({ id }) => id === entry.id)) return null;
    const reason = await attemptAction(runtime, parseVoiceAction(entry.json));
    try {
      await storeOutcome(runtime, entry, reason);
    } catch (error) {
      // The entry returns at the next launch, so it stays listed, which retains its receipt.
      await storeOutcome(runtime, entry, entry.reason).catch(() => undefined);
      throw error;
    }
    return reason;
  });
}

/** Removes the failure of `entry` when the user saves a record of `collection`. The result stops watching. */
export function watchForCorrection(
  runtime: Runtime,
  entry: QueueEntry,
  collection: CollectionName,
): Unsubscribe {
  return runtime.dataChanges.subscribe(({ origin, topics }) => {
    // A write that has a receipt came from Siri or the watch, and not from the form.
    const isFormWrite = origin === 'local' && topics !== 'all' && !topics.has('voiceReceipt');
    // When the removal cannot be stored, the card returns at the next launch and can be dismissed.
    if (isFormWrite && topics.has(collection)) storeOutcome(runtime, entry, null).catch(() => undefined);
  });
}

export function clearActionQueue(runtime: Runtime): Promise<void> {
  return getQueueLock(runtime).runExclusive(() => runtime.services.voice.clearQueue());
}
