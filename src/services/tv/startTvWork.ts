import { createCheckpoint } from '../../domain/sync/syncCheckpoint';
import type { Unsubscribe } from '../../utils/emitter';
import { clearDeviceData } from '../backup/clearDeviceData';
import type { Runtime } from '../runtime';
import { startForegroundRefresh } from '../startForegroundRefresh';
import { startSync } from '../sync/startSync';
import { getSyncEngine } from '../sync/syncEngine';
import { startWeatherRefresh } from '../weather/startWeatherRefresh';

/** Erases the local copy and downloads the signed-in account. A TV never merges two accounts. */
export function resetCache(runtime: Runtime): Promise<void> {
  const { repository, writeLock } = runtime;
  return getSyncEngine(runtime).runWhilePaused(async () => {
    // The records go first: while the old checkpoint remains, none of them can be uploaded.
    await writeLock.runExclusive(repository.deleteAll);
    await repository.syncStore.updateCheckpoint(createCheckpoint({}));
    await clearDeviceData(runtime);
  });
}

/** The TV's counterpart of `startBackgroundWork`. The result stops it. */
export function startTvWork(runtime: Runtime): Unsubscribe {
  const stopFunctions = [
    getSyncEngine(runtime).store.subscribe(({ phase }, previous) => {
      if (phase !== 'accountChanged' || previous.phase === phase) return;
      // After a failure the phase stays `accountChanged`, whose screen offers a retry.
      resetCache(runtime).catch(() => undefined);
    }),
    startForegroundRefresh(runtime),
    startSync(runtime),
    startWeatherRefresh(runtime),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
