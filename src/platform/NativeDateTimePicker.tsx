import DateTimePicker from '@react-native-community/datetimepicker';

import type { DateTimePickerProps } from '../services/device';
import { palettes } from '../theme/palettes';

/** The inline picker of iOS. Android has its own file. */
export function NativeDateTimePicker({
  mode,
  value,
  label,
  locale,
  colorScheme,
  onChange,
}: DateTimePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      locale={locale}
      themeVariant={colorScheme}
      accentColor={palettes[colorScheme].areas.calendar}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}
