import type { Unsubscribe } from '../../utils/emitter';
import type { DataChange } from '../dataChange';
import { startDebouncedUpdate } from '../debouncedUpdate';
import { subscribeToLockSettings } from '../lock/lockSettings';
import { preferencesValue } from '../preferences';
import type { Runtime } from '../runtime';
import { clearActionQueue, drainActionQueue } from './actionQueue';
import { clearCatalog, publishCatalog } from './publishCatalog';

/** For the background task: applies the queued actions and publishes the result. */
export async function updateVoice(runtime: Runtime): Promise<void> {
  if (!runtime.services.voice.isSupported) return;
  await drainActionQueue(runtime).finally(() => publishCatalog(runtime));
}

/** Every task starts from the current state, so the next foreground repairs a failure. */
function ignoreFailures(...tasks: Promise<void>[]): void {
  void Promise.allSettled(tasks);
}

export function startVoice(runtime: Runtime): Unsubscribe {
  const { voice, lifecycle, lock } = runtime.services;
  if (!voice.isSupported) return () => undefined;
  const update = startDebouncedUpdate(lifecycle, () => publishCatalog(runtime));

  function drainAndPublish() {
    ignoreFailures(drainActionQueue(runtime));
    update.request();
  }

  function handleDataChange({ origin, isErasure }: DataChange) {
    if (isErasure) {
      ignoreFailures(
        clearActionQueue(runtime),
        voice.setActivity(null),
        clearCatalog(runtime),
        publishCatalog(runtime),
      );
    } else if (origin !== 'source') update.request();
  }

  const stopFunctions = [
    update.stop,
    runtime.dataChanges.subscribe(handleDataChange),
    runtime.deviceValues.subscribe((key) => key === preferencesValue.key && update.request()),
    // Not debounced: records that the user has just hidden must go at once.
    subscribeToLockSettings(lock, () => ignoreFailures(publishCatalog(runtime))),
    lifecycle.subscribe((state) => state === 'active' && drainAndPublish()),
    // An intent runs while the app is in the background, where a debounce timer may never fire.
    voice.subscribeToQueue(() => ignoreFailures(updateVoice(runtime))),
  ];
  drainAndPublish();
  return () => stopFunctions.forEach((stop) => stop());
}
