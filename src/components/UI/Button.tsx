import { ActivityIndicator, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { cornerRadius, MIN_ROW_HEIGHT, MIN_TOUCH_SIZE, space } from '../../theme/measurements';
import { createStyleHook, usePalette } from '../../theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography, type TextTone } from './Typography';

type ButtonVariant = 'primary' | 'outlined' | 'muted' | 'plain' | 'danger';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** A small button is a 32-point pill inside a 44-point target. */
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For a label that is ambiguous without its row, such as "Add". */
  accessibilityLabel?: string;
}

const TONES: Record<ButtonVariant, TextTone> = {
  primary: 'onPrimary',
  outlined: 'text',
  muted: 'text',
  plain: 'text',
  danger: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  isBusy,
  accessibilityLabel,
}: ButtonProps) {
  const styles = useStyles();
  const tone = TONES[variant];
  const color = usePalette()[tone];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={styles.target}
    >
      <View style={[styles.pill, styles[size], styles[variant]]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && <Icon name={icon} size={size === 'small' ? 15 : 18} color={color} />
        )}
        <Typography
          variant={size === 'small' ? 'caption' : 'body'}
          weight={size === 'small' ? 'medium' : 'semibold'}
          tone={tone}
          isCentered
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: cornerRadius.full,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: MIN_ROW_HEIGHT, paddingHorizontal: space.xl, paddingVertical: space.sm },
  small: { minHeight: 32, paddingHorizontal: space.md, paddingVertical: space.xs },
  primary: { backgroundColor: palette.primary },
  outlined: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.outline },
  muted: { backgroundColor: palette.muted },
  plain: {},
  danger: { backgroundColor: palette.dangerFill },
}));
