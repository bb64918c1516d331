import { useEffect, useState } from 'react';

import { useServices } from './useRuntime';

export const MINUTE_MS = 60_000;

/**
 * The current time, updated on each multiple of `intervalMs` and on return to the foreground.
 * Use it in the smallest component that shows the time.
 */
export function useNow(intervalMs = MINUTE_MS): Date {
  const { getNow, lifecycle } = useServices();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const timer = setTimeout(() => setNow(getNow()), intervalMs - (getNow().getTime() % intervalMs));
    return () => clearTimeout(timer);
  }, [getNow, intervalMs, now]);

  useEffect(
    () =>
      lifecycle.subscribe((state) => {
        if (state === 'active') setNow(getNow());
      }),
    [getNow, lifecycle],
  );
  return now;
}
