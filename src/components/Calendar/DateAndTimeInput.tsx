import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  countDaysBetween,
  splitLocalDate,
  type ClockTime,
  type LocalDate,
} from '../../domain/dates/localDate';
import { useEnvironment } from '../../hooks/useEnvironment';
import { DateTimePickerPanel } from '../Form/DateTimeInput';
import { FieldFrame } from '../Form/FieldFrame';
import { SelectBox } from '../Form/SelectBox';
import { Columns } from '../UI/Columns';

export interface DateAndTimeInputProps {
  bound: 'start' | 'end';
  date: LocalDate;
  time: ClockTime;
  isTimeShown: boolean;
  errorMessage?: string;
  onChange(date: LocalDate, time: ClockTime): void;
}

/** Two boxes side by side that share one picker, which needs the sheet's full width on iOS. */
export function DateAndTimeInput({
  bound,
  date,
  time,
  isTimeShown,
  errorMessage,
  onChange,
}: DateAndTimeInputProps) {
  const { t, formatter, today } = useEnvironment();
  const [openMode, setOpenMode] = useState<'date' | 'time' | null>(null);

  // Half a row has no room for "29 de septiembre".
  function formatShortDay(): string {
    if (Math.abs(countDaysBetween(today, date)) <= 1) return formatter.formatDay(date);
    const isCurrentYear = splitLocalDate(date).year === splitLocalDate(today).year;
    return formatter.formatDate(date, isCurrentYear ? 'short' : 'shortWithYear');
  }

  function renderBox(mode: 'date' | 'time', text: string) {
    return (
      <SelectBox
        label={t(`calendar.form.${bound}.${mode}`)}
        text={text}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        isActive={openMode === mode}
        hasError={errorMessage !== undefined}
        onPress={() => {
          Keyboard.dismiss();
          setOpenMode(openMode === mode ? null : mode);
        }}
      />
    );
  }

  return (
    <FieldFrame label={t(`calendar.form.${bound}.label`)} errorMessage={errorMessage}>
      <Columns>
        {renderBox('date', formatShortDay())}
        {isTimeShown && renderBox('time', formatter.formatTime(time))}
      </Columns>
      {openMode && (isTimeShown || openMode === 'date') && (
        <DateTimePickerPanel
          key={openMode}
          mode={openMode}
          label={t(`calendar.form.${bound}.${openMode}`)}
          value={openMode === 'date' ? date : time}
          onChange={(value) => (openMode === 'date' ? onChange(value, time) : onChange(date, value))}
          onClose={() => setOpenMode(null)}
        />
      )}
    </FieldFrame>
  );
}
