import { getNextTimestamp } from '../../domain/records/applyChange';
import { buildErasureRecord, createCheckpoint, type SyncCheckpoint } from '../../domain/sync/syncCheckpoint';
import { applyTimeout } from '../../utils/timeout';
import type { Runtime } from '../runtime';
import { CloudError } from '../sync/cloudService';
import { getSyncEngine } from '../sync/syncEngine';
import { CLOUD_TIMEOUT_MS, openCloudAccount } from '../sync/syncPass';
import { clearDeviceData } from './clearDeviceData';

export type DeletionScope = 'device' | 'everywhere';

async function eraseCloud(
  runtime: Runtime,
  { accountId, erasedAt }: SyncCheckpoint,
): Promise<SyncCheckpoint> {
  const account = await openCloudAccount(runtime);
  // An account that this device has not synced with may be someone else's.
  if (!account || account.id !== accountId) throw new CloudError('refused');
  const erasure = buildErasureRecord(getNextTimestamp(runtime.services.getNow(), erasedAt ?? undefined));
  await applyTimeout(account.repository.deleteAll(), CLOUD_TIMEOUT_MS);
  await applyTimeout(account.repository.saveRecords([erasure]), CLOUD_TIMEOUT_MS);
  return createCheckpoint({ accountId, erasedAt: erasure.updatedAt });
}

/** Sync is switched off on a device that has used it, or the cloud would send everything back. */
function disconnectCloud({ isEnabled, accountId }: SyncCheckpoint): SyncCheckpoint {
  return createCheckpoint({ isEnabled: isEnabled && accountId === null });
}

/** `everywhere` erases the cloud first. When that fails it rejects, and this device keeps its data. */
export function deleteAllData(runtime: Runtime, scope: DeletionScope): Promise<void> {
  const { repository, writeLock } = runtime;
  return getSyncEngine(runtime).runWhilePaused(async () => {
    const checkpoint = repository.syncStore.getCheckpoint();
    await repository.syncStore.updateCheckpoint(
      scope === 'everywhere' ? await eraseCloud(runtime, checkpoint) : disconnectCloud(checkpoint),
    );
    // Compacting the file can fail after the rows are gone, and the screens must not keep showing them.
    await writeLock.runExclusive(repository.deleteAll).finally(() => clearDeviceData(runtime));
  });
}
