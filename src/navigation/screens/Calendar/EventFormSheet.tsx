import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { DateAndTimeInput } from '../../../components/Calendar/DateAndTimeInput';
import { CalendarField, DeviceItemForm } from '../../../components/Calendar/DeviceItemForm';
import { SwitchField } from '../../../components/Form/ChoiceFields';
import { FormSheet } from '../../../components/Form/FormSheet';
import { TextField } from '../../../components/Form/TextField';
import { InlineNotice } from '../../../components/UI/InlineNotice';
import { findEvent } from '../../../domain/areas/calendar/calendarViews';
import { getDefaultSchedule, moveSchedule, type EventSchedule } from '../../../domain/areas/calendar/events';
import { eventSchema, type EventFields } from '../../../domain/areas/calendar/schema';
import type { DeviceCalendar, DeviceEvent } from '../../../domain/areas/calendar/types';
import type { LocalDate } from '../../../domain/dates/localDate';
import { useEnvironment, useToday } from '../../../hooks/useEnvironment';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { setCalendarShown } from '../../../services/calendar/hiddenCalendars';
import { writeCalendar } from '../../../services/calendar/writeCalendar';
import { readDateParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

const SCHEDULE_FIELDS = ['startDate', 'startTime', 'endDate', 'endTime'] as const;

interface EventFormProps {
  event: DeviceEvent | undefined;
  calendars: DeviceCalendar[];
  date: LocalDate;
  title: string;
}

function EventForm({ event, calendars, date, title }: EventFormProps) {
  const { t, today } = useEnvironment();
  const runtime = useRuntime();
  const container = useContext(NavigationContainerRefContext);
  const editedParams = useRef<RouteParams['Event']>(null);
  const defaultSchedule = getDefaultSchedule(date, today, runtime.services.getNow());
  const form = useRecordForm(eventSchema, {
    ...(event ?? { ...defaultSchedule, calendarId: calendars[0]?.id, title, location: '', notes: '' }),
    isAllDay: event?.startTime === null,
    startTime: event?.startTime ?? defaultSchedule.startTime,
    endTime: event?.endTime ?? defaultSchedule.endTime,
  });
  const { control } = form;
  const [isAllDay, startDate, startTime, endDate, endTime] = useWatch({
    control,
    name: ['isAllDay', ...SCHEDULE_FIELDS],
  });
  const { errors, isSubmitted } = useFormState({ control });
  const schedule = { startDate, startTime, endDate, endTime };

  function setSchedule(nextSchedule: EventSchedule) {
    for (const name of SCHEDULE_FIELDS) form.setValue(name, nextSchedule[name], { shouldDirty: true });
    if (isSubmitted) void form.trigger(SCHEDULE_FIELDS);
  }

  async function saveEvent(fields: EventFields) {
    await setCalendarShown(runtime, fields.calendarId, true);
    if (!event) return writeCalendar(runtime, (calendar) => calendar.createEvent(fields));
    const id = await writeCalendar(runtime, (calendar) => calendar.updateEvent(event, fields));
    editedParams.current = { id, date: fields.startDate };
  }

  // The detail screen finds its occurrence by ID and date, and an edit can change both.
  function updateDetailScreen() {
    if (editedParams.current && container?.getCurrentRoute()?.name === 'Event') {
      container.dispatch(CommonActions.setParams(editedParams.current));
    }
  }

  return (
    <FormSheet
      title={t(event ? 'calendar.edit.event' : 'calendar.new.event')}
      form={form}
      onSubmit={saveEvent}
      onSaved={updateDetailScreen}
    >
      {event?.isRecurring && <InlineNotice message={t('calendar.form.occurrenceOnly')} />}
      <TextField control={control} name="title" label={t('fields.title')} autoFocus={!event} />
      <SwitchField control={control} name="isAllDay" label={t('calendar.allDay')} />
      <DateAndTimeInput
        bound="start"
        date={startDate}
        time={startTime}
        isTimeShown={!isAllDay}
        onChange={(nextDate, nextTime) => setSchedule(moveSchedule(schedule, nextDate, nextTime))}
      />
      <DateAndTimeInput
        bound="end"
        date={endDate}
        time={endTime}
        isTimeShown={!isAllDay}
        errorMessage={errors.endDate?.message}
        onChange={(nextDate, nextTime) => setSchedule({ ...schedule, endDate: nextDate, endTime: nextTime })}
      />
      {!event && (
        <CalendarField
          control={control}
          name="calendarId"
          label={t('areas.calendar')}
          calendars={calendars}
        />
      )}
      <TextField control={control} name="location" label={t('calendar.form.location')} />
      <TextField control={control} name="notes" label={t('fields.notes')} multiline />
    </FormSheet>
  );
}

export function EventFormSheet({ route: { params } }: RouteProps<'EventForm'>) {
  const today = useToday();
  const date = readDateParameter(params?.date) ?? today;
  return (
    <DeviceItemForm kind="event" id={params?.id} findItem={(context, id) => findEvent(context, id, date)}>
      {(event, calendars) => (
        <EventForm event={event} calendars={calendars} date={date} title={params?.title ?? ''} />
      )}
    </DeviceItemForm>
  );
}
