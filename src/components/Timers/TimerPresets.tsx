import { View } from 'react-native';

import { startNewTimer } from '../../domain/areas/timers/commands';
import { useCommit } from '../../hooks/useCommit';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useRuntime';
import { cornerRadius, space } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

const PRESET_MINUTES = [1, 3, 5, 10, 15, 25, 30, 60];

function TimerPreset({ minutes }: { minutes: number }) {
  const { t } = useEnvironment();
  const { haptics } = useServices();
  const styles = useStyles();
  const commit = useCommit();
  const startPreset = useDoubleTapGuard(() => {
    haptics.playSelection();
    void commit((context) => startNewTimer(context, { label: '', durationSec: minutes * 60 }));
  });
  return (
    <Touchable
      aria-label={t('timers.startPreset', { count: minutes })}
      onPress={startPreset}
      style={styles.preset}
    >
      <Typography variant="heading" isTabular>
        {minutes}
      </Typography>
      <Typography variant="micro" tone="secondaryText">
        {t('timers.minuteUnit')}
      </Typography>
    </Touchable>
  );
}

/** Each preset starts a timer with one tap. */
export function TimerPresets() {
  const styles = useStyles();
  return (
    <View style={styles.presets}>
      {PRESET_MINUTES.map((minutes) => (
        <TimerPreset key={minutes} minutes={minutes} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  preset: {
    flexBasis: '21%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: cornerRadius.card,
    backgroundColor: palette.muted,
  },
}));
