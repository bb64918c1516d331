import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { TextField } from '../../../components/Form/TextField';
import { DoseTimesInput } from '../../../components/Health/DoseTimesInput';
import { PatientField } from '../../../components/Health/PatientField';
import { saveMedication, type Medication } from '../../../domain/areas/health/commands';
import { medicationSchema } from '../../../domain/areas/health/schema';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RouteParams, RouteProps } from '../../routeDefinition';

interface MedicationFormProps {
  medication: Medication | undefined;
  params: RouteParams['MedicationForm'];
}

function MedicationForm({ medication, params }: MedicationFormProps) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const id = useRecordId(medication?.id);
  const form = useRecordForm(
    medicationSchema,
    medication ?? {
      name: params?.name ?? '',
      dosage: '',
      doseTimes: [],
      personId: params?.personId || null,
      notes: '',
    },
  );
  const { control } = form;
  const { field: doseTimes } = useController({ control, name: 'doseTimes' });
  return (
    <FormSheet
      title={t(medication ? 'health.medications.edit' : 'health.medications.new')}
      form={form}
      onSubmit={(fields) => commitChanges(saveMedication(id, fields))}
    >
      <TextField control={control} name="name" label={t('fields.name')} autoFocus={!medication} />
      <TextField control={control} name="dosage" label={t('health.medications.dosage')} />
      <DoseTimesInput times={doseTimes.value ?? []} onChange={doseTimes.onChange} />
      <PatientField control={control} name="personId" />
      <TextField control={control} name="notes" label={t('fields.notes')} multiline />
    </FormSheet>
  );
}

export function MedicationFormSheet({ route }: RouteProps<'MedicationForm'>) {
  return (
    <EditedRecord collection="medication" id={route.params?.id}>
      {(medication) => <MedicationForm medication={medication} params={route.params} />}
    </EditedRecord>
  );
}
