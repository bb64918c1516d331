import { DateField, TimeField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { TextField } from '../../../components/Form/TextField';
import { PatientField } from '../../../components/Health/PatientField';
import { saveAppointment, type Appointment } from '../../../domain/areas/health/commands';
import { appointmentSchema } from '../../../domain/areas/health/schema';
import { clockTimeSchema } from '../../../domain/records/fieldSchemas';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readDateParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

interface AppointmentFormProps {
  appointment: Appointment | undefined;
  params: RouteParams['AppointmentForm'];
}

function AppointmentForm({ appointment, params }: AppointmentFormProps) {
  const { t, today } = useEnvironment();
  const { commitChanges } = useRuntime();
  const id = useRecordId(appointment?.id);
  const form = useRecordForm(
    appointmentSchema,
    appointment ?? {
      name: params?.name ?? '',
      date: readDateParameter(params?.date) ?? today,
      time: clockTimeSchema.safeParse(params?.time).data ?? null,
      location: '',
      personId: params?.personId || null,
      notes: '',
    },
  );
  const { control } = form;
  return (
    <FormSheet
      title={t(appointment ? 'health.appointments.edit' : 'health.appointments.new')}
      form={form}
      onSubmit={(fields) => commitChanges(saveAppointment(id, fields))}
    >
      <TextField control={control} name="name" label={t('fields.title')} autoFocus={!appointment} />
      <DateField control={control} name="date" label={t('fields.date')} />
      <TimeField control={control} name="time" label={t('fields.time')} isOptional />
      <TextField control={control} name="location" label={t('health.appointments.location')} />
      <PatientField control={control} name="personId" />
      <TextField control={control} name="notes" label={t('fields.notes')} multiline />
    </FormSheet>
  );
}

export function AppointmentFormSheet({ route }: RouteProps<'AppointmentForm'>) {
  return (
    <EditedRecord collection="appointment" id={route.params?.id}>
      {(appointment) => <AppointmentForm appointment={appointment} params={route.params} />}
    </EditedRecord>
  );
}
