import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { TextField } from '../../../components/Form/TextField';
import { saveDelivery, type Delivery } from '../../../domain/areas/deliveries/commands';
import { deliverySchema } from '../../../domain/areas/deliveries/schema';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readDateParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

interface DeliveryFormProps {
  delivery: Delivery | undefined;
  params: RouteParams['DeliveryForm'];
}

function DeliveryForm({ delivery, params }: DeliveryFormProps) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const id = useRecordId(delivery?.id);
  const form = useRecordForm(
    deliverySchema,
    delivery ?? {
      label: params?.label ?? '',
      carrier: params?.carrier ?? '',
      expectedDate: readDateParameter(params?.expectedDate),
      notes: '',
    },
  );
  const { control } = form;

  return (
    <FormSheet
      title={t(delivery ? 'deliveries.edit' : 'deliveries.new')}
      form={form}
      onSubmit={(fields) => commitChanges((context) => saveDelivery(context, id, fields))}
    >
      <TextField control={control} name="label" label={t('deliveries.label')} autoFocus={!delivery} />
      <TextField control={control} name="carrier" label={t('deliveries.carrier')} autoCapitalize="words" />
      <DateField
        control={control}
        name="expectedDate"
        label={t('deliveries.expectedDate')}
        placeholder={t('deliveries.noDate')}
        isOptional
      />
      {delivery?.arrivedOn && (
        <DateField control={control} name="arrivedOn" label={t('deliveries.arrivalDate')} />
      )}
      <TextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('deliveries.notesPlaceholder')}
        multiline
      />
    </FormSheet>
  );
}

export function DeliveryFormSheet({ route }: RouteProps<'DeliveryForm'>) {
  return (
    <EditedRecord collection="delivery" id={route.params?.id}>
      {(delivery) => <DeliveryForm delivery={delivery} params={route.params} />}
    </EditedRecord>
  );
}
