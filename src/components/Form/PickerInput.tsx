import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { fontFamilies } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import type { ChoiceProps } from '../UI/ChoiceChips';
import { SelectBox } from './SelectBox';

/** One of many options in the platform's picker, not bound to a form. */
export function PickerInput<Value extends string | number | null>({
  accessibilityLabel,
  options,
  value,
  getLabel,
  onChange,
}: ChoiceProps<Value>) {
  const palette = usePalette();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  // iOS draws a wheel in the layout. Elsewhere the picker opens its own list, so it lies invisibly over the box.
  const isWheel = Platform.OS === 'ios';

  function toggleWheel() {
    Keyboard.dismiss();
    setIsWheelOpen(isWheel && !isWheelOpen);
  }

  const picker = (
    <Picker
      accessibilityLabel={accessibilityLabel}
      prompt={accessibilityLabel}
      selectedValue={String(value)}
      onValueChange={(_, index) => onChange(options[index] as Value)}
      itemStyle={[styles.wheelItem, { color: palette.text }]}
      style={!isWheel && [StyleSheet.absoluteFill, styles.overlay]}
    >
      {options.map((option) => (
        <Picker.Item key={String(option)} label={getLabel(option)} value={String(option)} />
      ))}
    </Picker>
  );

  return (
    <>
      <SelectBox
        label={accessibilityLabel}
        text={getLabel(value)}
        icon="chevron-expand-outline"
        isActive={isWheelOpen}
        onPress={toggleWheel}
      >
        {!isWheel && picker}
      </SelectBox>
      {isWheelOpen && picker}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { width: '100%', height: '100%', opacity: 0 },
  wheelItem: { fontFamily: fontFamilies.regular },
});
