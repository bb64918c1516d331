import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { cornerRadius, MIN_TOUCH_SIZE, MOTION_DURATION_MS } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

const THUMB_TRAVEL = 20;

/** Drawn here because the system switch cannot show a black thumb on the dark theme's white track. */
function Toggle({ accessibilityLabel, isOn, onChange, isDisabled }: ToggleProps) {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, position]} />
      </View>
    </Touchable>
  );
}

export type SwitchRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'area' | 'image'> &
  Omit<ToggleProps, 'accessibilityLabel'>;

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  return (
    <Row
      {...rowProps}
      trailingControl={
        <Toggle accessibilityLabel={rowProps.title} isOn={isOn} onChange={onChange} isDisabled={isDisabled} />
      }
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: cornerRadius.full,
    backgroundColor: palette.outline,
  },
  trackOn: { backgroundColor: palette.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: cornerRadius.full,
    backgroundColor: palette.onAccent,
    boxShadow: palette.shadow,
  },
  thumbOn: { backgroundColor: palette.onPrimary },
}));
