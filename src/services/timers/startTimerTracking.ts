import { finishElapsedTimers } from '../../domain/areas/timers/commands';
import { getRemainingSec } from '../../domain/areas/timers/countdown';
import { listRunningTimers } from '../../domain/areas/timers/queries';
import type { Unsubscribe } from '../../utils/emitter';
import { includesTopic } from '../dataChange';
import type { Runtime } from '../runtime';

const RETRY_DELAY_MS = 5000;

/** Finishes the elapsed timers, and returns the delay until the next one ends. Null when none is running. */
async function updateTimers(runtime: Runtime): Promise<number | null> {
  await runtime.commitChanges(finishElapsedTimers);
  const [nextTimer] = await listRunningTimers(runtime.createContext());
  return nextTimer ? Math.ceil(getRemainingSec(nextTimer, runtime.services.getNow()) * 1000) : null;
}

/**
 * Marks each running timer finished at zero. JavaScript timeouts do not fire in a suspended or killed
 * app, so it also checks on launch and on return to the foreground, which emits a change to all topics.
 */
export function startTimerTracking(runtime: Runtime): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let latestCheckId = 0;

  function cancelCheck(): number {
    clearTimeout(timeout);
    latestCheckId += 1;
    return latestCheckId;
  }

  async function checkTimers() {
    const checkId = cancelCheck();
    const delayMs = await updateTimers(runtime).catch(() => RETRY_DELAY_MS);
    if (checkId === latestCheckId && delayMs !== null) timeout = setTimeout(checkTimers, delayMs);
  }

  const unsubscribe = runtime.dataChanges.subscribe((change) => {
    if (includesTopic(change, 'timer')) void checkTimers();
  });
  void checkTimers();
  return () => {
    unsubscribe();
    cancelCheck();
  };
}
