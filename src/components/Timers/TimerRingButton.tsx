import type { Timer } from '../../domain/areas/timers/commands';
import { Icon } from '../UI/Icon';
import { Touchable } from '../UI/Touchable';
import { TimerRing } from './TimerClock';
import { useTimerControls } from './useTimerControls';

/** A timer's ring as its start and pause button. */
export function TimerRingButton({ timer, size }: { timer: Timer; size: number }) {
  const { accessibilityLabel, icon, onPress } = useTimerControls(timer).primary;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      <TimerRing timer={timer} size={size} thickness={Math.round(size / 12)}>
        <Icon name={icon} size={Math.round(size * 0.38)} />
      </TimerRing>
    </Touchable>
  );
}
