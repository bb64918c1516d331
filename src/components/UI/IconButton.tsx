import { View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { cornerRadius, MIN_TOUCH_SIZE } from '../../theme/measurements';
import { createStyleHook, usePalette } from '../../theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: 'outlined' | 'plain' | 'subtle' | 'primary';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const colors = {
    outlined: palette.text,
    plain: palette.text,
    subtle: palette.secondaryText,
    primary: palette.onPrimary,
  };
  return (
    <Touchable aria-label={accessibilityLabel} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.circle,
          variant === 'outlined' && styles.outlined,
          variant === 'primary' && styles.primary,
        ]}
      >
        <Icon name={icon} size={variant === 'plain' ? 24 : 20} color={colors[variant]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    borderRadius: cornerRadius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1, borderColor: palette.outline },
  primary: { backgroundColor: palette.primary },
}));
