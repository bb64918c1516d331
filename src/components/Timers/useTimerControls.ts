import { pauseTimer, resetTimer, startTimer, type Timer } from '../../domain/areas/timers/commands';
import { getTimerName } from '../../domain/areas/timers/countdown';
import { useCommit } from '../../hooks/useCommit';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useRuntime';
import type { IconName } from '../../theme/icons';

const PRIMARY_ACTIONS = {
  idle: { key: 'start', icon: 'play', command: startTimer },
  running: { key: 'pause', icon: 'pause', command: pauseTimer },
  paused: { key: 'resume', icon: 'play', command: startTimer },
  finished: { key: 'restart', icon: 'play', command: startTimer },
} as const;

interface TimerControl {
  label: string;
  accessibilityLabel: string;
  icon: IconName;
  onPress(): void;
}

/** `primary` starts, pauses or resumes, as the timer's state requires. */
export function useTimerControls(timer: Timer): { primary: TimerControl; reset: TimerControl } {
  const environment = useEnvironment();
  const { t } = environment;
  const { haptics } = useServices();
  const commit = useCommit();
  const { key, icon, command } = PRIMARY_ACTIONS[timer.state];
  const buildLabels = (label: string) => ({
    label,
    accessibilityLabel: `${label}: ${getTimerName(environment, timer)}`,
  });
  return {
    primary: {
      ...buildLabels(t(`timers.actions.${key}`)),
      icon,
      onPress() {
        haptics.playSelection();
        void commit((context) => command(context, timer.id));
      },
    },
    reset: {
      ...buildLabels(t('timers.actions.reset')),
      icon: 'refresh',
      onPress: () => void commit((context) => resetTimer(context, timer.id), t('timers.wasReset')),
    },
  };
}
