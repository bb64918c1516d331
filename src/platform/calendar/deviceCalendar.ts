import type { CalendarSource } from '../../services/calendar/calendarSource';

export function createDeviceCalendar(): CalendarSource {
  return {};
}
