import type { ExpoCalendarEvent } from 'expo-calendar';
import { Platform } from 'react-native';

import type { EventFields } from '../../domain/areas/calendar/schema';
import type { DeviceEvent } from '../../domain/areas/calendar/types';
import {
  addDays,
  getLaterDate,
  toClockTime,
  toDate,
  toLocalDate,
  type LocalDate,
} from '../../domain/dates/localDate';

// Android bounds an all-day event by UTC midnights with an exclusive end. iOS uses local time, and ends
// it one second before midnight.
function getAllDayDate(instant: Date): LocalDate {
  return Platform.OS === 'android' ? instant.toISOString().slice(0, 10) : toLocalDate(instant);
}

function getAllDayBounds({ startDate, endDate }: EventFields) {
  const nextDate = addDays(endDate, 1);
  if (Platform.OS === 'android') {
    return {
      startDate: new Date(`${startDate}T00:00:00Z`),
      endDate: new Date(`${nextDate}T00:00:00Z`),
      timeZone: 'UTC',
    };
  }
  return { startDate: toDate(startDate), endDate: new Date(toDate(nextDate).getTime() - 1000) };
}

function readSchedule({ allDay, startDate, endDate }: ExpoCalendarEvent) {
  const start = new Date(startDate);
  const end = new Date(endDate);
  if (!allDay) {
    return {
      startDate: toLocalDate(start),
      startTime: toClockTime(start),
      endDate: toLocalDate(end),
      endTime: toClockTime(end),
    };
  }
  const firstDate = getAllDayDate(start);
  const lastDate = getLaterDate(firstDate, getAllDayDate(new Date(end.getTime() - 1)));
  return { startDate: firstDate, startTime: null, endDate: lastDate, endTime: null };
}

/** The native side returns null for absent text, whatever the library's types say. */
export function toDeviceEvent(event: ExpoCalendarEvent): DeviceEvent {
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title ?? '',
    location: event.location ?? '',
    notes: event.notes ?? '',
    isRecurring: Boolean(event.recurrenceRule),
    ...readSchedule(event),
  };
}

export function toEventDetails(fields: EventFields) {
  const { title, location, notes, startDate, startTime, endDate, endTime } = fields;
  const allDay = startTime === null;
  const bounds = allDay
    ? getAllDayBounds(fields)
    : { startDate: toDate(startDate, startTime), endDate: toDate(endDate, endTime) };
  return { title, location, notes, allDay, ...bounds };
}
