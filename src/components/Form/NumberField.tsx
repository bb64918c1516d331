import { useEffect, useEffectEvent, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { getCurrencyDigits, toMajorUnits, toMinorUnits } from '../../domain/numbers/money';
import { hasDecimalComma, parseDecimal } from '../../domain/numbers/parseDecimal';
import { useFormatter } from '../../hooks/useEnvironment';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextBox } from './TextBox';

interface NumberOptions {
  suffix?: string;
  placeholder?: string;
  autoFocus?: boolean;
  /** Chooses the keypad: `signed` is the only one with a minus sign on iOS. */
  keypad?: 'decimal' | 'integer' | 'signed';
}

interface Conversion {
  toText(value: number): string;
  toValue(typedNumber: number): number;
}

const KEYBOARD_TYPES = {
  decimal: 'decimal-pad',
  integer: 'number-pad',
  signed: 'numbers-and-punctuation',
} as const;

/** Keeps the text as typed. The form holds null while it is empty, and NaN while it is not a number. */
function NumericInput<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  keypad = 'decimal',
  toText,
  toValue,
  ...inputOptions
}: FieldProps<Values, Output> & NumberOptions & Conversion) {
  const { locale } = useFormatter();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState<string | null>(null);
  const storedText = typeof value === 'number' && !Number.isNaN(value) ? toText(value) : '';
  const text = typedText ?? storedText.replace('.', hasDecimalComma(locale) ? ',' : '.');

  function updateText(nextText: string) {
    setTypedText(nextText);
    onChange(nextText.trim() === '' ? null : toValue(parseDecimal(nextText, locale)));
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <TextBox
        {...inputOptions}
        ref={ref}
        accessibilityLabel={label}
        keyboardType={KEYBOARD_TYPES[keypad]}
        value={text}
        hasError={fieldState.invalid}
        onChangeText={updateText}
        onBlur={onBlur}
      />
    </FieldFrame>
  );
}

export function NumberField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & NumberOptions,
) {
  return <NumericInput {...props} toText={String} toValue={(typedNumber) => typedNumber} />;
}

/** The user types major units and the form holds minor units. */
export function MoneyField<Values extends FieldValues, Output>({
  currency,
  ...props
}: FieldProps<Values, Output> & NumberOptions & { currency: string }) {
  const formatter = useFormatter();
  const { field } = useController({ control: props.control, name: props.name });
  const [amountCurrency, setAmountCurrency] = useState(currency);

  // Currencies differ in their decimal places, so 12.00 EUR must become 12 JPY and not 1,200.
  const rescaleAmount = useEffectEvent(() => {
    const amountMinor: unknown = field.value;
    if (typeof amountMinor === 'number') {
      field.onChange(toMinorUnits(toMajorUnits({ amountMinor, currency: amountCurrency }), currency));
    }
    setAmountCurrency(currency);
  });
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The form's store is updated in the same step.
    if (currency !== amountCurrency) rescaleAmount();
  }, [currency, amountCurrency]);

  return (
    <NumericInput
      {...props}
      key={amountCurrency}
      suffix={formatter.getCurrencySymbol(currency)}
      toText={(amountMinor) => toMajorUnits({ amountMinor, currency }).toFixed(getCurrencyDigits(currency))}
      toValue={(amount) => toMinorUnits(amount, currency)}
    />
  );
}
