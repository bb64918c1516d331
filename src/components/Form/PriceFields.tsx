import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Columns } from '../UI/Columns';
import { CurrencyField } from './ChoiceFields';
import type { FieldProps } from './FieldFrame';
import { MoneyField } from './NumberField';

interface PriceFieldsProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  currencyName: FieldProps<Values, Output>['name'];
  keypad?: 'signed';
}

/** An amount beside the choice of its currency. */
export function PriceFields<Values extends FieldValues, Output>({
  currencyName,
  ...amountProps
}: PriceFieldsProps<Values, Output>) {
  const { t } = useTranslation();
  const { control } = amountProps;
  const currency = useWatch({ control, name: currencyName });
  return (
    <Columns>
      <MoneyField {...amountProps} currency={currency} />
      <CurrencyField control={control} name={currencyName} label={t('fields.currency')} />
    </Columns>
  );
}
