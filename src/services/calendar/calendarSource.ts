import type { EventFields, ReminderFields } from '../../domain/areas/calendar/schema';
import type {
  CalendarKind,
  DeviceCalendar,
  DeviceEvent,
  DeviceReminder,
} from '../../domain/areas/calendar/types';
import type { DateRange } from '../../domain/dates/localDate';

/** The device's calendars and reminder lists. Call it only with the matching permission. */
export interface CalendarSource {
  listCalendars(kind: CalendarKind): Promise<DeviceCalendar[]>;
  /** At least the occurrences that overlap `range`, in any order. `calendarIds` is never empty. */
  listEvents(calendarIds: string[], range: DateRange): Promise<DeviceEvent[]>;
  createEvent(fields: EventFields): Promise<void>;
  /** Changes this occurrence only, within its calendar. Resolves to its ID, which may be a new one. */
  updateEvent(event: DeviceEvent, fields: EventFields): Promise<string>;
  /** Deletes this occurrence only. */
  deleteEvent(event: DeviceEvent): Promise<void>;
  listOpenReminders(calendarIds: string[]): Promise<DeviceReminder[]>;
  createReminder(fields: ReminderFields): Promise<void>;
  /** A reminder stays in its list. */
  updateReminder(id: string, fields: ReminderFields): Promise<void>;
  deleteReminder(id: string): Promise<void>;
  /** Completing a recurring reminder moves it to its next due date. */
  setReminderCompleted(id: string, isCompleted: boolean): Promise<void>;
}
