import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../services/device';

/** The library's component reopens the dialog whenever a callback changes, so its imperative API is used. */
export function NativeDateTimePicker({
  mode,
  value,
  uses24HourClock,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock,
      onDismiss: onClose,
      onValueChange(_, date) {
        onChange(date);
        onClose();
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}
