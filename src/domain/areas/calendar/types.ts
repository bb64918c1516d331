import type { ClockTime, DateRange, LocalDate } from '../../dates/localDate';

export type CalendarKind = 'event' | 'reminder';

/** A calendar of events or a list of reminders. */
export interface DeviceCalendar {
  id: string;
  kind: CalendarKind;
  title: string;
  accountName: string;
  color: string | null;
  isWritable: boolean;
  /** Where the device puts new items. */
  isDefault: boolean;
}

/** One occurrence of a device event. Occurrences of a repeating event share `id`. */
export interface DeviceEvent {
  id: string;
  calendarId: string;
  title: string;
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate;
  /** Both times are null for an all-day event. */
  startTime: ClockTime | null;
  endTime: ClockTime | null;
  location: string;
  notes: string;
  isRecurring: boolean;
}

export interface DeviceReminder {
  id: string;
  calendarId: string;
  title: string;
  dueDate: LocalDate | null;
  dueTime: ClockTime | null;
  notes: string;
  isRecurring: boolean;
}

/** Reads the calendars that the user has chosen to show. */
export interface CalendarReader {
  /** Hidden calendars included. */
  listCalendars(kind: CalendarKind): Promise<DeviceCalendar[]>;
  /** Every occurrence that overlaps `range`, ordered by start. */
  listEvents(range: DateRange): Promise<DeviceEvent[]>;
  listOpenReminders(): Promise<DeviceReminder[]>;
}
