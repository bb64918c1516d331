import type { ClockTime, DateRange, LocalDate } from '../../dates/localDate';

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
}

export interface DeviceReminder {
  id: string;
  calendarId: string;
  title: string;
  dueDate: LocalDate | null;
  dueTime: ClockTime | null;
  notes: string;
}

/** Reads the calendars that the user has chosen to show. */
export interface CalendarReader {
  /** Every occurrence that overlaps `range`, ordered by start. */
  listEvents(range: DateRange): Promise<DeviceEvent[]>;
  listOpenReminders(): Promise<DeviceReminder[]>;
}
