import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '../../hooks/useRuntime';
import { cornerRadius, MIN_TOUCH_SIZE, MOTION_DURATION_MS } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { sumBy } from '../../utils/collections';
import type { ChoiceProps } from './ChoiceChips';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

// In characters. Labels up to the minimum length get equal widths.
const MIN_LABEL_LENGTH = 6;
const LABEL_PADDING = 3;

/** A longer label gets a wider segment. Counting characters needs no layout pass before the thumb is drawn. */
function listWidthPercents(labels: string[]): number[] {
  const weights = labels.map(({ length }) => Math.max(length, MIN_LABEL_LENGTH) + LABEL_PADDING);
  return weights.map((weight) => (100 * weight) / sumBy(weights, Number));
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  getLabel,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const { haptics } = useServices();
  const widthPercents = listWidthPercents(options.map((option) => getLabel(option)));
  const selectedIndex = options.indexOf(value);
  const leftPercent = sumBy(widthPercents.slice(0, selectedIndex), Number);
  const widthPercent = widthPercents[selectedIndex] ?? 0;
  const position = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%`, { duration: MOTION_DURATION_MS }),
    width: withTiming(`${widthPercent}%`, { duration: MOTION_DURATION_MS }),
  }));

  function selectOption(option: Value) {
    haptics.playSelection();
    onChange(option);
  }

  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.track}>
      <Animated.View style={[styles.thumbFrame, position]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option, index) => (
        <Touchable
          key={option}
          role="tab"
          aria-label={getLabel(option)}
          aria-selected={option === value}
          onPress={() => selectOption(option)}
          style={[styles.segment, { width: `${widthPercents[index] ?? 0}%` }]}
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
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
