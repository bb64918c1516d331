import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/Form/ChoiceFields';
import { DateField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { InitialFormData } from '../../../components/Form/InitialFormData';
import { PriceFields } from '../../../components/Form/PriceFields';
import { TextField } from '../../../components/Form/TextField';
import { saveBill } from '../../../domain/areas/money/billCommands';
import { findUnpaidDate, loadBillSchedule, type Bill } from '../../../domain/areas/money/billOccurrences';
import { BILL_REPEAT_RULES, billSchema } from '../../../domain/areas/money/schema';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readChoiceParameter, readDateParameter } from '../../linkParameters';
import { readAmountParameter, readCurrencyParameter } from '../../moneyParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

function BillForm({ bill, params }: { bill?: Bill; params?: RouteParams['BillForm'] }) {
  const { t, today, settings } = useEnvironment();
  const { commitChanges } = useRuntime();
  const id = useRecordId(bill?.id);
  const initialCurrency = readCurrencyParameter(params?.currency) ?? settings.currency;
  const form = useRecordForm(
    billSchema,
    bill ?? {
      name: params?.name ?? '',
      amountMinor: readAmountParameter(params?.amount, initialCurrency),
      currency: initialCurrency,
      dueDate: readDateParameter(params?.dueDate) ?? today,
      repeat: readChoiceParameter(params?.repeat, BILL_REPEAT_RULES) ?? 'monthly',
      notes: '',
    },
  );
  const { control } = form;
  const repeat = useWatch({ control, name: 'repeat' });

  return (
    <FormSheet
      title={t(bill ? 'money.bills.edit' : 'money.bills.new')}
      form={form}
      onSubmit={(fields) => commitChanges((context) => saveBill(context, id, fields))}
    >
      <TextField control={control} name="name" label={t('fields.name')} autoFocus={!bill} />
      <PriceFields control={control} name="amountMinor" currencyName="currency" label={t('fields.amount')} />
      <DateField
        control={control}
        name="dueDate"
        label={t(repeat === 'none' ? 'fields.dueDate' : 'money.bills.nextDueDate')}
        hint={bill && bill.repeat !== 'none' ? t('money.bills.editHint') : undefined}
      />
      <ChoiceField
        control={control}
        name="repeat"
        label={t('fields.repeat')}
        options={BILL_REPEAT_RULES}
        getLabel={(rule) => t(`repeat.${rule}`)}
      />
      <TextField control={control} name="notes" label={t('fields.notes')} multiline />
    </FormSheet>
  );
}

/** The form edits the oldest unpaid date, since the stored one may be years old. */
function ExistingBillForm({ bill }: { bill: Bill }) {
  const { t } = useTranslation();
  return (
    <InitialFormData
      title={t('money.bills.edit')}
      dataKey={['billSchedule', bill.id]}
      load={(context) => loadBillSchedule(context, bill)}
    >
      {(schedule) => <BillForm bill={{ ...bill, dueDate: findUnpaidDate(schedule) ?? bill.dueDate }} />}
    </InitialFormData>
  );
}

export function BillFormSheet({ route }: RouteProps<'BillForm'>) {
  return (
    <EditedRecord collection="bill" id={route.params?.id}>
      {(bill) => (bill ? <ExistingBillForm bill={bill} /> : <BillForm params={route.params} />)}
    </EditedRecord>
  );
}
