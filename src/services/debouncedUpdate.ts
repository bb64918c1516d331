import type { AppLifecycle } from './device';

const DEBOUNCE_MS = 400;

export interface DebouncedUpdate {
  request(): void;
  stop(): void;
}

/**
 * Runs `update` shortly after each burst of requests, so that it is never part of a tap. A rejection is
 * ignored: `update` must start from the current state, so that the next run repairs a failure.
 */
export function startDebouncedUpdate(lifecycle: AppLifecycle, update: () => Promise<void>): DebouncedUpdate {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateNow() {
    clearTimeout(timer);
    timer = undefined;
    update().catch(() => undefined);
  }

  // JavaScript timers stop in the background, so a waiting update runs as the app leaves the foreground.
  const unsubscribe = lifecycle.subscribe(
    (state) => state !== 'active' && timer !== undefined && updateNow(),
  );
  return {
    request() {
      clearTimeout(timer);
      timer = setTimeout(updateNow, DEBOUNCE_MS);
    },
    stop() {
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
