import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '../../hooks/useRuntime';
import { cornerRadius, MIN_TOUCH_SIZE, MOTION_DURATION_MS } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import type { ChoiceProps } from './ChoiceChips';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  getLabel,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const { haptics } = useServices();
  const widthPercent = 100 / options.length;
  const leftPercent = options.indexOf(value) * widthPercent;
  const position = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%`, { duration: MOTION_DURATION_MS }),
  }));

  function selectOption(option: Value) {
    haptics.playSelection();
    onChange(option);
  }

  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.track}>
      <Animated.View style={[styles.thumbFrame, { width: `${widthPercent}%` }, position]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-label={getLabel(option)}
          aria-selected={option === value}
          onPress={() => selectOption(option)}
          style={styles.segment}
        >
          <Typography
            variant="label"
            tone={option === value ? 'onPrimary' : 'secondaryText'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={options.length > 3 ? 1.15 : 1.4}
          >
            {getLabel(option)}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { flexDirection: 'row', borderRadius: cornerRadius.full, backgroundColor: palette.muted },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  thumb: { flex: 1, borderRadius: cornerRadius.full, backgroundColor: palette.primary },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
