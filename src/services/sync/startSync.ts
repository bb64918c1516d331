import { getRetryDelayMs } from '../../domain/sync/syncCheckpoint';
import type { Unsubscribe } from '../../utils/emitter';
import type { Runtime } from '../runtime';
import { getSyncEngine, type SyncReport } from './syncEngine';

const EDIT_DELAY_MS = 2000;

// There are no push notifications, so an open app polls for the edits of other devices.
const POLL_INTERVAL_MS = 120_000;

/** Syncs at launch, on entering and leaving the foreground, after edits and on a timer. */
export function startSync(runtime: Runtime): Unsubscribe {
  const engine = getSyncEngine(runtime);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSync(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(engine.syncNow, delayMs);
  }

  function scheduleAfterPass(report: SyncReport, previous: SyncReport) {
    const { phase, error, failureCount, pendingCount } = report;
    if (error && failureCount > previous.failureCount) {
      scheduleSync(getRetryDelayMs(failureCount, error.retryAfterMs));
    } else if (phase === 'synced' && previous.phase !== 'synced') {
      scheduleSync(pendingCount > 0 ? EDIT_DELAY_MS : POLL_INTERVAL_MS);
    }
  }

  const stopFunctions = [
    engine.store.subscribe(scheduleAfterPass),
    runtime.dataChanges.subscribe(({ origin }) => {
      if (origin !== 'local') return;
      void engine.refreshPendingCount();
      // After a failure the edit waits for the retry, which keeps the backoff.
      if (engine.store.getState().phase === 'synced') scheduleSync(EDIT_DELAY_MS);
    }),
    runtime.services.lifecycle.subscribe((state) => {
      const { error, pendingCount } = engine.store.getState();
      const isDue = state === 'active' || (state === 'background' && pendingCount > 0);
      if (isDue && !error?.retryAfterMs) void engine.syncNow();
    }),
  ];
  void engine.syncNow();

  return () => {
    clearTimeout(timer);
    stopFunctions.forEach((stop) => stop());
  };
}
