import { get, useController, type FieldValues } from 'react-hook-form';

import { buildLocalDate, splitLocalDate } from '../../domain/dates/localDate';
import { useEnvironment } from '../../hooks/useEnvironment';
import { capitalizeText } from '../../utils/text';
import { FieldFrame, type FieldProps } from '../Form/FieldFrame';
import { PickerInput } from '../Form/PickerInput';
import { TextBox } from '../Form/TextBox';
import { Columns } from '../UI/Columns';

/** An `AnnualDate` while it is being entered. */
interface AnnualDateDraft {
  month: number;
  day: number | null;
  year: number | null;
}

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

function parseDigits(text: string): number | null {
  const digits = text.replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

interface DatePartInputProps {
  label: string;
  accessibilityLabel: string;
  value: number | null;
  maxLength: number;
  errorMessage: string | undefined;
  onChange(value: number | null): void;
}

function DatePartInput({ label, value, errorMessage, onChange, ...inputProps }: DatePartInputProps) {
  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <TextBox
        {...inputProps}
        keyboardType="number-pad"
        value={value === null ? '' : String(value)}
        hasError={errorMessage !== undefined}
        onChangeText={(text) => onChange(parseDigits(text))}
      />
    </FieldFrame>
  );
}

/** Holds an `AnnualDate`, or null until a month is chosen. The system's date picker cannot leave the year out. */
export function AnnualDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>) {
  const { t, formatter, today } = useEnvironment();
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  const draft = (field.value ?? null) as AnnualDateDraft | null;

  function getMonthLabel(month: number | null): string {
    if (month === null) return t(draft ? 'common.none' : 'people.chooseMonth');
    return capitalizeText(
      formatter.formatDate(buildLocalDate(splitLocalDate(today).year, month, 1), 'month'),
    );
  }

  return (
    <>
      <FieldFrame label={label} errorMessage={error?.message}>
        <PickerInput
          accessibilityLabel={label}
          options={[null, ...MONTHS]}
          value={draft?.month ?? null}
          getLabel={getMonthLabel}
          onChange={(month) =>
            field.onChange(month === null ? null : { day: null, year: null, ...draft, month })
          }
        />
      </FieldFrame>
      {draft && (
        <Columns>
          <DatePartInput
            label={t('people.day')}
            accessibilityLabel={t('people.dayOf', { label })}
            value={draft.day}
            maxLength={2}
            errorMessage={get(error, 'day.message')}
            onChange={(day) => field.onChange({ ...draft, day })}
          />
          <DatePartInput
            label={t('people.year')}
            accessibilityLabel={t('people.yearOf', { label })}
            value={draft.year}
            maxLength={4}
            errorMessage={get(error, 'year.message')}
            onChange={(year) => field.onChange({ ...draft, year })}
          />
        </Columns>
      )}
    </>
  );
}
