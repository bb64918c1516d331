import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { TextField } from '../../../components/Form/TextField';
import { saveTrip, type Trip } from '../../../domain/areas/travel/commands';
import { tripSchema } from '../../../domain/areas/travel/schema';
import type { LocalDate } from '../../../domain/dates/localDate';
import { useOpenRecord } from '../../../hooks/useOpenDestination';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readDateParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

function TripForm({ trip, params }: { trip: Trip | undefined; params: RouteParams['TripForm'] }) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const openRecord = useOpenRecord();
  const id = useRecordId(trip?.id);
  const form = useRecordForm(
    tripSchema,
    trip ?? {
      name: params?.name ?? params?.destination ?? '',
      destination: params?.destination ?? '',
      startDate: readDateParameter(params?.startDate) ?? undefined,
      endDate: readDateParameter(params?.endDate) ?? undefined,
      notes: '',
    },
  );
  const { control } = form;

  // Until the user chooses a last day it follows the first, so its picker opens in the right month.
  const startDate = useWatch({ control, name: 'startDate' });
  const prefilledEndDate = useRef<LocalDate>(undefined);
  useEffect(() => {
    if (form.getValues('endDate') !== prefilledEndDate.current) return;
    prefilledEndDate.current = startDate;
    form.setValue('endDate', startDate);
  }, [form, startDate]);

  return (
    <FormSheet
      title={t(trip ? 'travel.edit' : 'travel.new')}
      form={form}
      onSubmit={(fields) => commitChanges((context) => saveTrip(context, id, fields))}
      onSaved={trip ? undefined : () => openRecord({ collection: 'trip', id })}
    >
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('travel.namePlaceholder')}
        autoFocus={!trip}
      />
      <TextField
        control={control}
        name="destination"
        label={t('travel.destination')}
        autoCapitalize="words"
      />
      <DateField
        control={control}
        name="startDate"
        label={t('travel.startDate')}
        placeholder={t('travel.chooseDate')}
      />
      <DateField
        control={control}
        name="endDate"
        label={t('travel.endDate')}
        placeholder={t('travel.chooseDate')}
      />
      <TextField control={control} name="notes" label={t('fields.notes')} multiline />
    </FormSheet>
  );
}

export function TripFormSheet({ route }: RouteProps<'TripForm'>) {
  return (
    <EditedRecord collection="trip" id={route.params?.id}>
      {(trip) => <TripForm trip={trip} params={route.params} />}
    </EditedRecord>
  );
}
