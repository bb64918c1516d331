import { EntityTypes, ExpoCalendarReminder, getCalendars, ReminderStatus } from 'expo-calendar';

import type { ReminderFields } from '../../domain/areas/calendar/schema';
import type { DeviceReminder } from '../../domain/areas/calendar/types';
import { toClockTime, toDate, toLocalDate } from '../../domain/dates/localDate';

function toDeviceReminder(reminder: ExpoCalendarReminder): DeviceReminder {
  const due = reminder.dueDate ? new Date(reminder.dueDate) : null;
  const dueTime = due && toClockTime(due);
  return {
    id: reminder.id ?? '',
    calendarId: reminder.calendarId ?? '',
    title: reminder.title ?? '',
    dueDate: due && toLocalDate(due),
    // A reminder without a time arrives as local midnight with `allDay` false.
    dueTime: dueTime === '00:00' ? null : dueTime,
    notes: reminder.notes ?? '',
    isRecurring: Boolean(reminder.recurrenceRule),
  };
}

/** EventKit requires a start date beside a due date, and alerts only for a reminder that has an alarm. */
function buildSchedule({ dueDate, dueTime }: ReminderFields) {
  const due = dueDate === null ? null : toDate(dueDate, dueTime).toISOString();
  return {
    // The library clears a field that is null, although its types allow only undefined.
    startDate: due as string | undefined,
    dueDate: due as string | undefined,
    allDay: dueTime === null,
    alarms: due && dueTime ? [{ absoluteDate: due }] : [],
  };
}

// `ExpoCalendar.get` requires the calendar permission, which is separate from the reminders permission.
async function listReminderLists(calendarIds: string[]) {
  return (await getCalendars(EntityTypes.REMINDER)).filter(({ id }) => calendarIds.includes(id));
}

export async function listOpenReminders(calendarIds: string[]): Promise<DeviceReminder[]> {
  const lists = await listReminderLists(calendarIds);
  const reminders = await Promise.all(
    lists.map((list) => list.listReminders(null, null, ReminderStatus.INCOMPLETE)),
  );
  return reminders.flat().map(toDeviceReminder);
}

export async function createReminder(fields: ReminderFields): Promise<void> {
  const [list] = await listReminderLists([fields.calendarId]);
  if (!list) throw new Error(`No reminder list has calendarId "${fields.calendarId}"`);
  await list.createReminder({ title: fields.title, notes: fields.notes, ...buildSchedule(fields) });
}

export async function updateReminder(id: string, fields: ReminderFields): Promise<void> {
  const reminder = await ExpoCalendarReminder.get(id);
  const { dueDate, dueTime } = toDeviceReminder(reminder);
  const { alarms, ...schedule } = buildSchedule(fields);
  const isRescheduled = dueDate !== fields.dueDate || dueTime !== fields.dueTime;
  // Alarms are replaced as a whole, and the library drops the coordinates of a location alarm.
  const hasLocationAlarm = reminder.alarms?.some((alarm) => alarm.structuredLocation);
  await reminder.update({
    title: fields.title,
    notes: fields.notes,
    ...(isRescheduled && schedule),
    ...(isRescheduled && !hasLocationAlarm && { alarms }),
  });
}

export async function deleteReminder(id: string): Promise<void> {
  await (await ExpoCalendarReminder.get(id)).delete();
}

export async function setReminderCompleted(id: string, isCompleted: boolean): Promise<void> {
  await (await ExpoCalendarReminder.get(id)).update({ completed: isCompleted });
}
