import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { MoneyField } from '../../../components/Form/NumberField';
import { reopenPayment, saveBillPayment } from '../../../domain/areas/money/billCommands';
import type { BillPayment } from '../../../domain/areas/money/billOccurrences';
import { billPaymentSchema } from '../../../domain/areas/money/schema';
import { useCommit } from '../../../hooks/useCommit';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RouteProps } from '../../routeDefinition';

function BillPaymentForm({ payment }: { payment: BillPayment }) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const commit = useCommit();
  const form = useRecordForm(billPaymentSchema, payment);
  const { control } = form;
  return (
    <FormSheet
      title={t('money.bills.editPayment')}
      form={form}
      onSubmit={(fields) => commitChanges((context) => saveBillPayment(context, fields))}
      onDelete={() => commit(reopenPayment(payment), t('money.bills.paymentDeleted'))}
    >
      <MoneyField
        control={control}
        name="amountMinor"
        label={t('fields.amount')}
        currency={payment.currency}
      />
      <DateField control={control} name="paidOn" label={t('money.bills.paymentDate')} />
    </FormSheet>
  );
}

export function BillPaymentFormSheet({ route }: RouteProps<'BillPaymentForm'>) {
  return (
    <EditedRecord collection="billPayment" id={route.params.id}>
      {(payment) => payment && <BillPaymentForm payment={payment} />}
    </EditedRecord>
  );
}
