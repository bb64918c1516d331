import type { CalendarSource } from '../src/services/calendar/calendarSource';
import type { DevEnvironment } from './environment';

export function createFakeCalendar(_environment: DevEnvironment): CalendarSource {
  return {};
}
