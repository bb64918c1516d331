import { View } from 'react-native';

import { useServices } from '../../hooks/useRuntime';
import { cornerRadius, MIN_TOUCH_SIZE } from '../../theme/measurements';
import { createStyleHook, usePalette } from '../../theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface CheckCircleProps {
  accessibilityLabel: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckCircle({ accessibilityLabel, isChecked, onChange }: CheckCircleProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { haptics } = useServices();

  function handlePress() {
    if (isChecked) haptics.playSelection();
    else haptics.playSuccess();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.circle, isChecked && styles.checked]}>
        {isChecked && <Icon name="checkmark" size={16} color={palette.onPrimary} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
    borderWidth: 1.5,
    borderColor: palette.control,
  },
  checked: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
