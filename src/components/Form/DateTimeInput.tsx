import { useState } from 'react';
import { Keyboard } from 'react-native';

import { toClockTime, toDate, toLocalDate } from '../../domain/dates/localDate';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useRuntime';
import { useActiveScheme } from '../../theme/theme';
import { SelectBox } from './SelectBox';

const DEFAULT_TIME = '09:00';

export interface DateTimePickerPanelProps {
  mode: 'date' | 'time';
  label: string;
  /** A `LocalDate` or a `ClockTime`, as `mode` says. */
  value: string | null;
  onChange(value: string): void;
  onClose(): void;
}

/** The platform's picker: inline on iOS and a dialog on Android. Mount it while it is open. */
export function DateTimePickerPanel({ mode, label, value, onChange, onClose }: DateTimePickerPanelProps) {
  const { DateTimePicker, getRegion } = useServices();
  const { today, formatter } = useEnvironment();
  return (
    <DateTimePicker
      mode={mode}
      label={label}
      value={mode === 'date' ? toDate(value ?? today, '12:00') : toDate(today, value ?? DEFAULT_TIME)}
      locale={formatter.locale}
      uses24HourClock={getRegion().uses24HourClock}
      colorScheme={useActiveScheme()}
      onChange={(date) => onChange(mode === 'date' ? toLocalDate(date) : toClockTime(date))}
      onClose={onClose}
    />
  );
}

export interface DateTimeInputProps extends Omit<DateTimePickerPanelProps, 'onChange' | 'onClose'> {
  placeholder?: string;
  /** Shows a button that sets the value to null. */
  isOptional?: boolean;
  hasError?: boolean;
  onChange(value: string | null): void;
}

/** A date or time box with its picker, not bound to a form. */
export function DateTimeInput({
  mode,
  label,
  value,
  placeholder,
  isOptional,
  hasError,
  onChange,
}: DateTimeInputProps) {
  const { today, formatter } = useEnvironment();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? formatter.formatDay : formatter.formatTime;

  function togglePicker() {
    Keyboard.dismiss();
    // An inline picker reports only changes, so the value that it opens on has to be set here.
    if (value === null) onChange(mode === 'date' ? today : DEFAULT_TIME);
    setIsOpen(!isOpen);
  }

  function clearValue() {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <>
      <SelectBox
        label={label}
        text={value && formatValue(value)}
        placeholder={placeholder}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        isActive={isOpen}
        hasError={hasError}
        onPress={togglePicker}
        onClear={isOptional ? clearValue : undefined}
      />
      {isOpen && (
        <DateTimePickerPanel
          mode={mode}
          label={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
