import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { cornerRadius, MIN_TOUCH_SIZE, MOTION_DURATION_MS, space } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { Typography } from '../UI/Typography';
import type { DictationControls } from './useDictation';

const BAR_GAINS = [0.35, 0.7, 1, 0.55, 0.85, 0.6, 0.3];
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 24;

function LevelBar({ level, gain }: { level: SharedValue<number>; gain: number }) {
  const styles = useStyles();
  const size = useAnimatedStyle(() => ({
    height: withTiming(MIN_BAR_HEIGHT + level.get() * gain * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT), {
      duration: MOTION_DURATION_MS,
    }),
  }));
  return <Animated.View style={[styles.bar, size]} />;
}

/** A live waveform while listening, and afterwards the reason when nothing was heard. */
export function DictationCapsule({ dictation }: { dictation: DictationControls }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (dictation.failure) {
    return (
      <Typography role="alert" variant="caption" tone="secondaryText">
        {t(`capture.dictation.${dictation.failure}`)}
      </Typography>
    );
  }
  if (!dictation.isListening) return null;
  return (
    <View role="status" style={styles.capsule}>
      <View aria-hidden style={styles.waveform}>
        {BAR_GAINS.map((gain) => (
          <LevelBar key={gain} level={dictation.level} gain={gain} />
        ))}
      </View>
      <Typography variant="label" tone="secondaryText" style={styles.label}>
        {t('capture.dictation.listening')}
      </Typography>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  capsule: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: cornerRadius.card,
    backgroundColor: palette.muted,
  },
  waveform: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 3 },
  bar: { width: 3, borderRadius: cornerRadius.full, backgroundColor: palette.text },
  label: { flexShrink: 1 },
}));
