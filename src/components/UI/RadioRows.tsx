import { StyleSheet, View } from 'react-native';

import { MIN_ROW_HEIGHT, space } from '../../theme/measurements';
import type { ChoiceProps } from './ChoiceChips';
import { Icon } from './Icon';
import { RowGroup } from './RowGroup';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** One of a few options, as rows with a check mark. */
export function RadioRows<Value extends string>({
  accessibilityLabel,
  options,
  value,
  getLabel,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      <RowGroup>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={getLabel(option)}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={styles.row}
          >
            <Typography weight={option === value ? 'medium' : 'regular'} style={styles.label}>
              {getLabel(option)}
            </Typography>
            {option === value && <Icon name="checkmark-circle" size={24} />}
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flex: 1 },
});
