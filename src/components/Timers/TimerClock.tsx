import { useCallback, useSyncExternalStore, type ReactNode } from 'react';

import type { Timer } from '../../domain/areas/timers/commands';
import { formatCountdown, getRemainingSec } from '../../domain/areas/timers/countdown';
import { useServices } from '../../hooks/useRuntime';
import { usePalette } from '../../theme/theme';
import { ProgressRing } from '../UI/ProgressRing';
import { Typography, type TypographyProps } from '../UI/Typography';

const POLL_INTERVAL_MS = 200;

/** Whole seconds. The caller renders only when they change, so call it from a leaf component. */
function useRemainingSec(timer: Timer): number {
  const { getNow } = useServices();
  const isRunning = timer.state === 'running';
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = isRunning ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, () => Math.ceil(getRemainingSec(timer, getNow())));
}

export function TimerDigits({ timer, variant }: { timer: Timer } & Pick<TypographyProps, 'variant'>) {
  return (
    <Typography
      role="timer"
      variant={variant}
      tone={timer.state === 'paused' ? 'secondaryText' : 'text'}
      isTabular
    >
      {formatCountdown(useRemainingSec(timer))}
    </Typography>
  );
}

export interface TimerRingProps {
  timer: Timer;
  size: number;
  thickness: number;
  children: ReactNode;
}

/** The arc is the share of the duration that remains. */
export function TimerRing({ timer, ...ringProps }: TimerRingProps) {
  const palette = usePalette();
  return (
    <ProgressRing
      {...ringProps}
      progress={useRemainingSec(timer) / timer.durationSec}
      color={timer.state === 'paused' ? palette.control : palette.areas.timers}
    />
  );
}
