import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Instant } from '../../domain/dates/localDate';
import { createCheckpoint } from '../../domain/sync/syncCheckpoint';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { TimeoutError } from '../../utils/timeout';
import type { Runtime } from '../runtime';
import { CloudError } from './cloudService';
import { openCloudAccount, purgeTombstones, runSyncPass } from './syncPass';

type SyncPhase = 'disabled' | 'signedOut' | 'accountChanged' | 'syncing' | 'synced' | 'failed';

export interface SyncReport {
  phase: SyncPhase;
  /** The error of the last pass. */
  error: CloudError | null;
  /** Failed passes since the last one that did not fail. */
  failureCount: number;
  accountName: string | null;
  lastSuccessAt: Instant | null;
  pendingCount: number;
}

export interface SyncEngine {
  store: StoreApi<SyncReport>;
  /** Purges tombstones and, when sync is on, exchanges changes. Never rejects: the outcome is in `store`. */
  syncNow(): Promise<void>;
  refreshPendingCount(): Promise<void>;
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Agrees to merge this device's records with the account that is signed in now. */
  acceptAccount(): Promise<void>;
  /** Stops a running pass after its current batch, and runs `action` while no pass can start. */
  runWhilePaused(action: () => Promise<void>): Promise<void>;
}

function toCloudError(error: unknown): CloudError {
  if (error instanceof CloudError) return error;
  return new CloudError(error instanceof TimeoutError ? 'offline' : 'unknown', { cause: error });
}

function createSyncEngine(runtime: Runtime): SyncEngine {
  const { syncStore } = runtime.repository;
  const { isEnabled, accountId, lastSuccessAt } = syncStore.getCheckpoint();
  const enabledPhase = accountId === null ? 'signedOut' : 'syncing';
  const store = createStore<SyncReport>(() => ({
    phase: isEnabled ? enabledPhase : 'disabled',
    error: null,
    failureCount: 0,
    accountName: null,
    lastSuccessAt,
    pendingCount: 0,
  }));
  const passLock = new Mutex();
  let pauseCount = 0;

  async function attemptPass(): Promise<SyncPhase> {
    // An ID that cannot be read must not stop sync: the database's own stays in use.
    const deviceId = await runtime.services.cloud.getDeviceId?.().catch(() => undefined);
    if (deviceId) await syncStore.setDeviceId(deviceId);
    await purgeTombstones(runtime);
    const checkpoint = syncStore.getCheckpoint();
    if (!checkpoint.isEnabled) return 'disabled';

    const account = await openCloudAccount(runtime);
    if (!account) return 'signedOut';
    store.setState({ accountName: account.name });
    if (checkpoint.accountId === null) await syncStore.updateCheckpoint({ accountId: account.id });
    else if (checkpoint.accountId !== account.id) return 'accountChanged';

    store.setState({ phase: 'syncing' });
    await runSyncPass({ runtime, account, isCancelled: () => pauseCount > 0 });
    if (pauseCount > 0) return 'syncing';
    await syncStore.updateCheckpoint({ lastSuccessAt: runtime.services.getNow().toISOString() });
    return 'synced';
  }

  async function refreshPendingCount() {
    if (syncStore.getCheckpoint().accountId === null) return;
    const pendingCount = await syncStore.countPendingRecords().catch(() => store.getState().pendingCount);
    store.setState({ pendingCount });
  }

  function syncNow() {
    return passLock.runExclusive(async () => {
      const outcome = await attemptPass().then(
        (phase) => ({ phase, error: null, failureCount: 0 }),
        (error: unknown) => ({
          phase: 'failed' as const,
          error: toCloudError(error),
          failureCount: store.getState().failureCount + 1,
        }),
      );
      await refreshPendingCount();
      store.setState({ ...outcome, lastSuccessAt: syncStore.getCheckpoint().lastSuccessAt });
    });
  }

  async function runWhilePaused(action: () => Promise<void>) {
    pauseCount++;
    try {
      await passLock.runExclusive(action);
    } finally {
      pauseCount--;
      void syncNow();
    }
  }

  return {
    store,
    syncNow,
    refreshPendingCount,
    runWhilePaused,
    setEnabled: (isEnabled) => runWhilePaused(() => syncStore.updateCheckpoint({ isEnabled })),
    acceptAccount: () =>
      runWhilePaused(async () => {
        const account = await openCloudAccount(runtime);
        if (account) await syncStore.updateCheckpoint(createCheckpoint({ accountId: account.id }));
      }),
  };
}

/** One engine for each runtime, shared by the screens and any background task. */
export const getSyncEngine = memoizeByObject(createSyncEngine);
