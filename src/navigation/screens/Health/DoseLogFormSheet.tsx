import { DateField, TimeField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { logDose, type Medication } from '../../../domain/areas/health/commands';
import { doseLogSchema } from '../../../domain/areas/health/schema';
import { toClockTime } from '../../../domain/dates/localDate';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RouteProps } from '../../routeDefinition';

function DoseLogForm({ medication }: { medication: Medication }) {
  const { t, today } = useEnvironment();
  const { commitChanges, services } = useRuntime();
  const form = useRecordForm(doseLogSchema, {
    medicationId: medication.id,
    date: today,
    time: medication.doseTimes[0] ?? toClockTime(services.getNow()),
  });
  return (
    <FormSheet
      title={t('health.doses.new')}
      form={form}
      onSubmit={(dose) => commitChanges((context) => logDose(context, dose))}
    >
      <DateField control={form.control} name="date" label={t('fields.date')} />
      <TimeField control={form.control} name="time" label={t('fields.time')} />
    </FormSheet>
  );
}

export function DoseLogFormSheet({ route }: RouteProps<'DoseLogForm'>) {
  return (
    <EditedRecord collection="medication" id={route.params.medicationId}>
      {(medication) => medication && <DoseLogForm medication={medication} />}
    </EditedRecord>
  );
}
