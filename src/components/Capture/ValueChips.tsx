import { useState } from 'react';
import { Keyboard } from 'react-native';

import { hasDecimalComma, parseDecimal } from '../../domain/numbers/parseDecimal';
import { useEnvironment, useFormatter } from '../../hooks/useEnvironment';
import { DateTimePickerPanel } from '../Form/DateTimeInput';
import { PickerInput } from '../Form/PickerInput';
import { TextBox } from '../Form/TextBox';
import { ChoiceChips } from '../UI/ChoiceChips';
import { DetailChip, type DetailChipProps } from './DetailChip';

const MAX_INLINE_OPTION_COUNT = 6;

interface ValueChipProps<Value, NextValue = Value> extends Pick<DetailChipProps, 'label' | 'onRemove'> {
  value: Value;
  onChange(value: NextValue): void;
}

type IconProps = Pick<DetailChipProps, 'icon'>;

/** `text` replaces the usual "Fri 11 Jun". */
export function DateChip({
  value,
  onChange,
  text,
  ...props
}: ValueChipProps<string | null, string> & Partial<IconProps> & { text?: string }) {
  const { today, formatter } = useEnvironment();
  const isCurrentYear = value?.slice(0, 4) === today.slice(0, 4);

  function openPicker() {
    Keyboard.dismiss();
    // An inline picker reports only changes, so the value that it opens on is set here.
    if (value === null) onChange(today);
  }

  return (
    <DetailChip
      icon="calendar-outline"
      {...props}
      text={text ?? (value && formatter.formatDate(value, isCurrentYear ? 'weekdayShort' : 'shortWithYear'))}
      onOpen={openPicker}
      renderEditor={(close) => (
        <DateTimePickerPanel
          mode="date"
          label={props.label}
          value={value}
          onChange={onChange}
          onClose={close}
        />
      )}
    />
  );
}

export function TimeChip({ value, onChange, ...props }: ValueChipProps<string>) {
  const { formatTime } = useFormatter();
  return (
    <DetailChip
      {...props}
      icon="time-outline"
      text={formatTime(value)}
      onOpen={Keyboard.dismiss}
      renderEditor={(close) => (
        <DateTimePickerPanel
          mode="time"
          label={props.label}
          value={value}
          onChange={onChange}
          onClose={close}
        />
      )}
    />
  );
}

export function TextChip({
  value,
  onChange,
  text = value,
  ...props
}: ValueChipProps<string> & IconProps & { text?: string }) {
  return (
    <DetailChip
      {...props}
      text={text}
      renderEditor={(close) => (
        <TextBox
          autoFocus
          accessibilityLabel={props.label}
          placeholder={props.label}
          value={value}
          returnKeyType="done"
          onChangeText={onChange}
          onSubmitEditing={close}
        />
      )}
    />
  );
}

interface NumberChipProps extends ValueChipProps<number | null>, IconProps {
  unit: string;
  /** The editor shows exactly this many decimals. Without it, trailing zeros are left out. */
  fractionDigits?: number;
  formatValue(value: number): string;
}

function formatEditedNumber(value: number, locale: string, fractionDigits: number | undefined): string {
  const text =
    fractionDigits === undefined ? String(Number(value.toFixed(3))) : value.toFixed(fractionDigits);
  return hasDecimalComma(locale) ? text.replace('.', ',') : text;
}

function NumberEditor({
  label,
  value,
  unit,
  fractionDigits,
  onChange,
  onClose,
}: Omit<NumberChipProps, 'icon' | 'formatValue'> & { onClose(): void }) {
  const { locale } = useFormatter();
  const [text, setText] = useState(value === null ? '' : formatEditedNumber(value, locale, fractionDigits));

  function changeText(nextText: string) {
    setText(nextText);
    const nextValue = parseDecimal(nextText, locale);
    onChange(nextValue > 0 ? nextValue : null);
  }

  return (
    <TextBox
      autoFocus
      selectTextOnFocus
      accessibilityLabel={label}
      keyboardType="decimal-pad"
      suffix={unit}
      value={text}
      onChangeText={changeText}
      onSubmitEditing={onClose}
    />
  );
}

export function NumberChip({ icon, formatValue, ...props }: NumberChipProps) {
  return (
    <DetailChip
      label={props.label}
      icon={icon}
      text={props.value === null ? null : formatValue(props.value)}
      renderEditor={(close) => <NumberEditor {...props} onClose={close} />}
    />
  );
}

interface OptionChipProps<Value> extends ValueChipProps<Value>, IconProps {
  options: readonly Value[];
  getLabel(option: Value): string;
}

export function OptionChip<Value extends string>({
  value,
  options,
  getLabel,
  onChange,
  ...props
}: OptionChipProps<Value>) {
  function renderEditor(close: () => void) {
    const choiceProps = { accessibilityLabel: props.label, options, value, getLabel };
    if (options.length > MAX_INLINE_OPTION_COUNT) return <PickerInput {...choiceProps} onChange={onChange} />;
    return (
      <ChoiceChips
        {...choiceProps}
        onChange={(option) => {
          onChange(option);
          close();
        }}
      />
    );
  }
  return <DetailChip {...props} text={getLabel(value)} renderEditor={renderEditor} />;
}

/** A link to one of `records`. */
export function RecordChip({
  records,
  ...props
}: ValueChipProps<string> & IconProps & { records: readonly { id: string; name: string }[] }) {
  const names = new Map(records.map(({ id, name }) => [id, name]));
  return <OptionChip {...props} options={[...names.keys()]} getLabel={(id) => names.get(id) ?? ''} />;
}
