import { View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { cornerRadius, MIN_TOUCH_SIZE, space } from '../../theme/measurements';
import { createStyleHook, usePalette } from '../../theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ChipProps {
  label: string;
  onPress(): void;
  /** Set on one of several choices; the chip is then a radio button. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={palette[tone]} />}
        <Typography variant="label" tone={tone} style={styles.label}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: space.xs,
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE - 2 * space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md + 2,
    borderRadius: cornerRadius.full,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  selected: { backgroundColor: palette.primary, borderColor: palette.primary },
  label: { flexShrink: 1 },
}));
