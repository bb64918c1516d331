import { useController, type FieldValues } from 'react-hook-form';

import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

type DateTimeFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<DateTimeInputProps, 'placeholder' | 'isOptional'>;

function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: DateTimeFieldProps<Values, Output> & Pick<DateTimeInputProps, 'mode'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <DateTimeInput
        {...inputProps}
        label={label}
        value={field.value ?? null}
        hasError={fieldState.invalid}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

/** Holds a `LocalDate` or null. */
export function DateField<Values extends FieldValues, Output>(props: DateTimeFieldProps<Values, Output>) {
  return <DateTimeField {...props} mode="date" />;
}

/** Holds a `ClockTime` or null. */
export function TimeField<Values extends FieldValues, Output>(props: DateTimeFieldProps<Values, Output>) {
  return <DateTimeField {...props} mode="time" />;
}
