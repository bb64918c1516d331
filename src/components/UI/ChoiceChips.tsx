import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/measurements';
import { Chip } from './Chip';

export interface ChoiceProps<Value> {
  accessibilityLabel: string;
  options: readonly Value[];
  value: NoInfer<Value>;
  getLabel(option: NoInfer<Value>): string;
  onChange(option: NoInfer<Value>): void;
}

export function ChoiceChips<Value extends string | number | null>({
  accessibilityLabel,
  options,
  value,
  getLabel,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
