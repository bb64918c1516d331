import { useRef } from 'react';

import { useServices } from './useRuntime';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Wraps a press handler so that the second press of a double tap is ignored. It is for a button that
 * stays in place and would act again, such as paying next month's bill as well.
 */
export function useDoubleTapGuard(onPress: () => unknown): () => void {
  const { getNow } = useServices();
  const lastPressMs = useRef(-Infinity);
  return () => {
    const nowMs = getNow().getTime();
    if (Math.abs(nowMs - lastPressMs.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMs.current = nowMs;
    onPress();
  };
}
