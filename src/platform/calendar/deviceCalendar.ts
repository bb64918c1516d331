import {
  EntityTypes,
  EventStatus,
  ExpoCalendar,
  ExpoCalendarEvent,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { getEventKey } from '../../domain/areas/calendar/events';
import type { EventFields } from '../../domain/areas/calendar/schema';
import type { CalendarKind, DeviceCalendar, DeviceEvent } from '../../domain/areas/calendar/types';
import { addDays, toDate, type DateRange } from '../../domain/dates/localDate';
import type { CalendarSource } from '../../services/calendar/calendarSource';
import {
  createReminder,
  deleteReminder,
  listOpenReminders,
  setReminderCompleted,
  updateReminder,
} from './deviceReminders';
import { toDeviceEvent, toEventDetails } from './eventConversion';

/** A day wider on each side, because Android matches all-day events in UTC. */
function getQueryBounds({ from, to }: DateRange): [Date, Date] {
  return [toDate(addDays(from, -1)), toDate(addDays(to, 2))];
}

async function listCalendars(kind: CalendarKind): Promise<DeviceCalendar[]> {
  if (kind === 'reminder' && Platform.OS === 'android') return [];
  const calendars = await getCalendars(kind === 'event' ? EntityTypes.EVENT : EntityTypes.REMINDER);
  // iOS has no default calendar, and throws, when none is writable.
  const hasDefault =
    Platform.OS === 'ios' && kind === 'event' && calendars.some((calendar) => calendar.allowsModifications);
  const defaultId = hasDefault ? getDefaultCalendarSync().id : null;
  // Android returns no events for a calendar that is switched off in the system's calendar app.
  return calendars
    .filter((calendar) => calendar.isVisible !== false)
    .map((calendar) => ({
      id: calendar.id,
      kind,
      title: calendar.title,
      accountName: calendar.source.name,
      color: calendar.color ?? null,
      isWritable: calendar.allowsModifications,
      isDefault: calendar.id === defaultId || calendar.isPrimary === true,
    }));
}

/** Occurrences share an ID, so `ExpoCalendarEvent.get` would return the first of the series. */
async function findOccurrence(event: DeviceEvent) {
  const calendar = await ExpoCalendar.get(event.calendarId);
  const candidates = await calendar.listEvents(
    ...getQueryBounds({ from: event.startDate, to: event.startDate }),
  );
  const occurrence = candidates.find(
    (candidate) => getEventKey(toDeviceEvent(candidate)) === getEventKey(event),
  );
  if (!occurrence) throw new Error(`Event "${event.id}" has no occurrence on startDate ${event.startDate}`);
  return { calendar, occurrence };
}

/** On Android, `update` and `delete` of a recurring event apply to the whole series. */
function isAndroidSeries(occurrence: ExpoCalendarEvent): boolean {
  return Platform.OS === 'android' && Boolean(occurrence.recurrenceRule);
}

function deleteOccurrence(occurrence: ExpoCalendarEvent): Promise<void> {
  if (!isAndroidSeries(occurrence)) return occurrence.delete();
  // The Android module parses `instanceStartDate` as epoch milliseconds.
  const instanceStartDate = String(new Date(occurrence.startDate).getTime());
  return occurrence.getOccurrenceSync({ instanceStartDate, futureEvents: false }).delete();
}

async function updateEvent(event: DeviceEvent, fields: EventFields): Promise<string> {
  const { calendar, occurrence } = await findOccurrence(event);
  const details = toEventDetails(fields);
  if (isAndroidSeries(occurrence)) {
    // On Android, `calendar.listEvents` does not load alarms.
    const { alarms } = await ExpoCalendarEvent.get(occurrence.id);
    // The replacement is created first, so that a failure leaves a duplicate and never a gap.
    const replacement = await calendar.createEvent({ ...details, alarms });
    await deleteOccurrence(occurrence);
    return replacement.id;
  }
  const { location, ...otherDetails } = details;
  await occurrence.update({
    ...otherDetails,
    // On iOS the location can hold coordinates, which writing its text would replace.
    ...(location !== event.location && { location }),
    // An all-day event has no time zone on iOS, and UTC on Android.
    ...(occurrence.allDay &&
      !details.allDay && { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }),
  });
  return occurrence.id;
}

export function createDeviceCalendar(): CalendarSource {
  return {
    listCalendars,
    async listEvents(calendarIds, range) {
      const events = await listEvents(calendarIds, ...getQueryBounds(range));
      return events.filter(({ status }) => status !== EventStatus.CANCELED).map(toDeviceEvent);
    },
    async createEvent(fields) {
      const calendar = await ExpoCalendar.get(fields.calendarId);
      await calendar.createEvent(toEventDetails(fields));
    },
    updateEvent,
    deleteEvent: async (event) => deleteOccurrence((await findOccurrence(event)).occurrence),
    listOpenReminders,
    createReminder,
    updateReminder,
    deleteReminder,
    setReminderCompleted,
  };
}
