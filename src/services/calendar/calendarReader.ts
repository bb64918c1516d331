import type { CalendarReader } from '../../domain/areas/calendar/types';
import type { SourceDependencies } from '../runtime';

export function createCalendarReader(_dependencies: SourceDependencies): CalendarReader {
  return { listEvents: async () => [], listOpenReminders: async () => [] };
}
