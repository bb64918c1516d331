import { compareEvents, overlapsRange } from '../../domain/areas/calendar/events';
import type { CalendarKind, CalendarReader } from '../../domain/areas/calendar/types';
import type { Permission } from '../permissionService';
import { readPermittedItems } from '../readSource';
import type { SourceDependencies } from '../runtime';
import { hiddenCalendarIdsValue } from './hiddenCalendars';

export const PERMISSIONS_BY_KIND: Record<CalendarKind, Permission> = {
  event: 'calendar',
  reminder: 'reminders',
};

export function createCalendarReader({ services, deviceValues }: SourceDependencies): CalendarReader {
  const { calendar, permissions } = services;

  function readShownCalendars<Item>(
    kind: CalendarKind,
    listItems: (calendarIds: string[]) => Promise<Item[]>,
  ) {
    return readPermittedItems(permissions, PERMISSIONS_BY_KIND[kind], async () => {
      const hiddenIds = deviceValues.get(hiddenCalendarIdsValue);
      const calendars = await calendar.listCalendars(kind);
      const shownIds = calendars.map(({ id }) => id).filter((id) => !hiddenIds.includes(id));
      return shownIds.length > 0 ? listItems(shownIds) : [];
    });
  }

  return {
    listCalendars: (kind) =>
      readPermittedItems(permissions, PERMISSIONS_BY_KIND[kind], () => calendar.listCalendars(kind)),
    async listEvents(range) {
      const events = await readShownCalendars('event', (ids) => calendar.listEvents(ids, range));
      return events.filter((event) => overlapsRange(event, range)).sort(compareEvents);
    },
    listOpenReminders: () => readShownCalendars('reminder', (ids) => calendar.listOpenReminders(ids)),
  };
}
