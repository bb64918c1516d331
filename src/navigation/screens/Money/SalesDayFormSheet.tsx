import { DateField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { NumberField } from '../../../components/Form/NumberField';
import { PriceFields } from '../../../components/Form/PriceFields';
import { saveSalesDay, type SalesDay } from '../../../domain/areas/money/sales';
import { salesDaySchema } from '../../../domain/areas/money/schema';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readDateParameter } from '../../linkParameters';
import type { RouteProps } from '../../routeDefinition';

function SalesDayForm({ day, date }: { day: SalesDay | undefined; date?: string }) {
  const { t, today, settings } = useEnvironment();
  const { commitChanges } = useRuntime();
  const deleteRecord = useDeleteRecord();
  const form = useRecordForm(
    salesDaySchema,
    day ?? { date: readDateParameter(date) ?? today, currency: settings.currency },
  );
  const { control } = form;

  return (
    <FormSheet
      title={t(day ? 'money.sales.edit' : 'money.sales.add')}
      form={form}
      onSubmit={(fields) => commitChanges((context) => saveSalesDay(context, day?.id, fields))}
      onDelete={day && (() => deleteRecord(day, { message: t('money.sales.deleted') }))}
    >
      <DateField control={control} name="date" label={t('fields.date')} />
      <NumberField
        control={control}
        name="units"
        label={t('money.sales.units')}
        hint={t('money.sales.refundHint')}
        keypad="signed"
        autoFocus={!day}
      />
      <PriceFields
        control={control}
        name="proceedsMinor"
        currencyName="currency"
        label={t('money.sales.proceeds')}
        keypad="signed"
      />
    </FormSheet>
  );
}

export function SalesDayFormSheet({ route }: RouteProps<'SalesDayForm'>) {
  return (
    <EditedRecord collection="salesDay" id={route.params?.id}>
      {(day) => <SalesDayForm day={day} date={route.params?.date} />}
    </EditedRecord>
  );
}
