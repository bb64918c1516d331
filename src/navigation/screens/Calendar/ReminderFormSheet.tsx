import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CalendarField, DeviceItemForm } from '../../../components/Calendar/DeviceItemForm';
import { DateField, TimeField } from '../../../components/Form/DateTimeFields';
import { FormSheet } from '../../../components/Form/FormSheet';
import { TextField } from '../../../components/Form/TextField';
import { findReminder } from '../../../domain/areas/calendar/calendarViews';
import { reminderSchema, type ReminderFields } from '../../../domain/areas/calendar/schema';
import type { DeviceCalendar, DeviceReminder } from '../../../domain/areas/calendar/types';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { setCalendarShown } from '../../../services/calendar/hiddenCalendars';
import { writeCalendar } from '../../../services/calendar/writeCalendar';
import { readDateParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

interface ReminderFormProps {
  reminder: DeviceReminder | undefined;
  calendars: DeviceCalendar[];
  params: RouteParams['ReminderForm'];
}

function ReminderForm({ reminder, calendars, params }: ReminderFormProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useRecordForm(
    reminderSchema,
    reminder ?? {
      calendarId: calendars[0]?.id,
      title: params?.title ?? '',
      dueDate: readDateParameter(params?.dueDate),
      dueTime: null,
      notes: '',
    },
  );
  const { control } = form;
  const [dueDate, dueTime] = useWatch({ control, name: ['dueDate', 'dueTime'] });

  async function saveReminder(fields: ReminderFields) {
    await setCalendarShown(runtime, fields.calendarId, true);
    await writeCalendar(runtime, (calendar) =>
      reminder ? calendar.updateReminder(reminder.id, fields) : calendar.createReminder(fields),
    );
  }

  return (
    <FormSheet
      title={t(reminder ? 'calendar.edit.reminder' : 'calendar.new.reminder')}
      form={form}
      onSubmit={saveReminder}
    >
      <TextField control={control} name="title" label={t('fields.title')} autoFocus={!reminder} />
      {/* The device refuses a recurring reminder without a due date. */}
      <DateField
        control={control}
        name="dueDate"
        label={t('fields.dueDate')}
        isOptional={!reminder?.isRecurring}
      />
      {Boolean(dueDate ?? dueTime) && (
        <TimeField control={control} name="dueTime" label={t('fields.time')} isOptional />
      )}
      {!reminder && (
        <CalendarField
          control={control}
          name="calendarId"
          label={t('calendar.form.list')}
          calendars={calendars}
        />
      )}
      <TextField control={control} name="notes" label={t('fields.notes')} multiline />
    </FormSheet>
  );
}

export function ReminderFormSheet({ route: { params } }: RouteProps<'ReminderForm'>) {
  return (
    <DeviceItemForm kind="reminder" id={params?.id} findItem={findReminder}>
      {(reminder, calendars) => <ReminderForm reminder={reminder} calendars={calendars} params={params} />}
    </DeviceItemForm>
  );
}
