import type { ReactElement } from 'react';

import type { AgendaItem } from '../../domain/agenda/agendaItem';
import { listShownEvents, type ShownEvent } from '../../domain/areas/calendar/calendarViews';
import { getEventKey, getStartTimeOnDate, overlapsRange } from '../../domain/areas/calendar/events';
import { listDates, type DateRange, type LocalDate } from '../../domain/dates/localDate';
import { useAgenda } from '../../hooks/useAgenda';
import { useDataQuery } from '../../hooks/useDataQuery';
import type { Palette } from '../../theme/palettes';
import { usePalette } from '../../theme/theme';
import { compareStrings } from '../../utils/collections';
import { AgendaRow } from '../Agenda/AgendaRow';
import { EventRow } from './CalendarRows';

export interface CalendarEntry {
  key: string;
  row: ReactElement;
}

/** Events are read apart from the agenda, because its items carry neither their colour nor their end. */
function isOtherItem({ kind }: AgendaItem): boolean {
  return kind !== 'event' && kind !== 'priceAlert' && kind !== 'weatherAlert';
}

function filterEvents(events: readonly ShownEvent[], date: LocalDate): ShownEvent[] {
  return events.filter((event) => overlapsRange(event, { from: date, to: date }));
}

function listColors(
  events: readonly ShownEvent[],
  items: readonly AgendaItem[],
  date: LocalDate,
  { areas }: Palette,
) {
  return [
    ...filterEvents(events, date).map(({ calendar }) => calendar?.color ?? areas.calendar),
    ...items.filter((item) => item.date === date && isOtherItem(item)).map(({ area }) => areas[area]),
  ];
}

function listEntries(
  events: readonly ShownEvent[],
  items: readonly AgendaItem[],
  date: LocalDate,
): CalendarEntry[] {
  const eventEntries = filterEvents(events, date).map((event) => ({
    key: getEventKey(event),
    time: getStartTimeOnDate(event, date),
    row: <EventRow event={event} date={date} />,
  }));
  // Today's agenda also holds items of other dates that need attention; the overdue ones stay in view.
  const itemEntries = items
    .filter((item) => isOtherItem(item) && (item.date === date || item.isOverdue))
    .map((item) => ({
      key: item.key,
      time: item.date === date ? item.time : null,
      row: <AgendaRow item={item} emphasis={item.isOverdue ? 'attention' : 'none'} />,
    }));
  return [...itemEntries, ...eventEntries].sort((left, right) =>
    compareStrings(left.time ?? '', right.time ?? ''),
  );
}

/** The dots for the dates of `range`, and the rows for `selectedDate`. */
export function useCalendarPage(range: DateRange, selectedDate: LocalDate) {
  const palette = usePalette();
  const eventsQuery = useDataQuery(['calendar', 'events', range], (context) =>
    listShownEvents(context, range),
  );
  const rangeAgenda = useAgenda(range);
  const dayAgenda = useAgenda({ from: selectedDate, to: selectedDate });
  const events = eventsQuery.data ?? [];
  return {
    colorsByDate: new Map(
      listDates(range).map((date) => [date, listColors(events, rangeAgenda.items, date, palette)]),
    ),
    entries: listEntries(events, dayAgenda.items, selectedDate),
    isLoading: dayAgenda.isLoading || eventsQuery.isPending || eventsQuery.isPlaceholderData,
    eventsQuery,
    dayAgenda,
  };
}
