import type { Instant } from '../../domain/dates/localDate';
import { mergeRecords } from '../../domain/sync/mergeRecords';
import { ERASURE_ID, getPurgeCutoff, isReconciliationDue } from '../../domain/sync/syncCheckpoint';
import { keepLatestVersions, type VersionedRecord } from '../../domain/sync/versionedRecord';
import type { ChangeBatch } from '../../storage/repository';
import { applyTimeout, yieldToEventLoop } from '../../utils/timeout';
import { clearDeviceData } from '../backup/clearDeviceData';
import type { Runtime } from '../runtime';
import { CloudError, type CloudAccount } from './cloudService';

export const CLOUD_TIMEOUT_MS = 120_000;

const UPLOAD_BATCH_SIZE = 200;

/** One exchange with one account. */
export interface SyncPass {
  runtime: Runtime;
  account: CloudAccount;
  /** Checked between batches. */
  isCancelled(): boolean;
}

export function openCloudAccount({ services }: Runtime): Promise<CloudAccount | null> {
  return applyTimeout(services.cloud.openAccount(), CLOUD_TIMEOUT_MS);
}

async function applyBatch(runtime: Runtime, batch: ChangeBatch<VersionedRecord>): Promise<void> {
  const { syncStore } = runtime.repository;
  const remoteRecords = keepLatestVersions(batch.records).filter(({ id }) => id !== ERASURE_ID);
  const writtenRecords = await runtime.writeLock.runExclusive(async () => {
    const localVersions = await syncStore.getLocalVersions(remoteRecords.map(({ id }) => id));
    const { t } = runtime.createContext();
    const merge = mergeRecords(remoteRecords, localVersions, { deviceId: syncStore.getDeviceId(), t });
    // A copy that already exists may have been edited or deleted since.
    const existingCopies = await syncStore.getLocalVersions(merge.conflictCopies.map(({ id }) => id));
    const conflictCopies = merge.conflictCopies.filter(
      ({ id }) => !existingCopies.has(id) && !remoteRecords.some((remote) => remote.id === id),
    );
    const corruptIds = [...new Set([...syncStore.getCheckpoint().corruptIds, ...(batch.corruptIds ?? [])])];
    await syncStore.applyMerge({ ...merge, conflictCopies }, { cursor: batch.cursor, corruptIds });
    return [...merge.winners, ...conflictCopies];
  });
  if (writtenRecords.length > 0) {
    runtime.dataChanges.emit({
      origin: 'remote',
      topics: new Set(writtenRecords.map(({ collection }) => collection)),
    });
  }
}

/** Another device deleted everything. An erasure from before this device's first sync does not concern it. */
async function applyErasure(runtime: Runtime, erasedAt: Instant): Promise<void> {
  const { syncStore } = runtime.repository;
  if (syncStore.getCheckpoint().lastSuccessAt !== null) {
    // Rewound first: whatever the cloud has received since the erasure must be downloaded again.
    await syncStore.updateCheckpoint({ cursor: null });
    await runtime.writeLock.runExclusive(syncStore.eraseSyncedRecords);
    await clearDeviceData(runtime);
  }
  await syncStore.updateCheckpoint({ erasedAt });
}

async function pullBatches({ runtime, account, isCancelled }: SyncPass): Promise<void> {
  const { syncStore } = runtime.repository;
  while (!isCancelled()) {
    const { cursor, erasedAt } = syncStore.getCheckpoint();
    const batch = await applyTimeout(account.repository.listChanges(cursor), CLOUD_TIMEOUT_MS);
    const erasure = batch.records.find(
      ({ id, updatedAt }) => id === ERASURE_ID && updatedAt > (erasedAt ?? ''),
    );
    if (erasure) {
      await applyErasure(runtime, erasure.updatedAt);
      continue;
    }
    await applyBatch(runtime, batch);
    if (!batch.hasMore) return syncStore.queueUnconfirmedRecords();
    await yieldToEventLoop();
  }
}

/** A record that is missing from the cloud is uploaded again. Only a tombstone or an erasure deletes. */
async function pullChanges(pass: SyncPass): Promise<void> {
  const { syncStore } = pass.runtime.repository;
  const now = pass.runtime.services.getNow();
  if (!isReconciliationDue(syncStore.getCheckpoint(), now)) {
    try {
      return await pullBatches(pass);
    } catch (error) {
      if (!(error instanceof CloudError && error.failure === 'cursorExpired')) throw error;
    }
  }
  await syncStore.beginReconciliation(now.toISOString());
  await pullBatches(pass);
}

/** Resolves to whether it uploaded anything. */
async function pushChanges({ runtime, account, isCancelled }: SyncPass): Promise<boolean> {
  const { syncStore } = runtime.repository;
  let hasUploaded = false;
  while (!isCancelled()) {
    const batch = await syncStore.listPendingRecords(UPLOAD_BATCH_SIZE);
    if (batch.records.length === 0) break;
    // The user can switch accounts in the middle of a long upload.
    const currentAccount = await openCloudAccount(runtime);
    if (currentAccount?.id !== account.id) throw new CloudError('refused');
    await applyTimeout(account.repository.saveRecords(batch.records), CLOUD_TIMEOUT_MS);
    await syncStore.markBatchSent(batch);
    hasUploaded = true;
    if (batch.records.length === UPLOAD_BATCH_SIZE) await yieldToEventLoop();
  }
  return hasUploaded;
}

export function purgeTombstones({ repository, services, writeLock }: Runtime): Promise<void> {
  return writeLock.runExclusive(() =>
    repository.syncStore.purgeTombstones(getPurgeCutoff(services.getNow())),
  );
}

export async function runSyncPass(pass: SyncPass): Promise<void> {
  await pullChanges(pass);
  // A tombstone can arrive already expired.
  await purgeTombstones(pass.runtime);
  // The second pull finds any version that beat an upload, and moves the cursor past the uploads.
  if (await pushChanges(pass)) await pullChanges(pass);
}
