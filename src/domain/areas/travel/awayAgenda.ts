import type { AgendaItem, AgendaKind } from '../../agenda/agendaItem';
import { getHorizonRange } from '../../dates/horizon';
import { getLaterDate, isInRange, type DateRange, type LocalDate } from '../../dates/localDate';
import type { Trip } from './commands';

/** Kinds that say nothing about an absence: they recur daily, or are alerts about today. */
const EXCLUDED_KINDS: ReadonlySet<AgendaKind> = new Set(['dose', 'priceAlert', 'weatherAlert']);

/** The days of `trip` from today on, limited to the length of the longest horizon. Null once it has ended. */
export function getAwayRange(trip: Trip, today: LocalDate): DateRange | null {
  if (trip.endDate < today) return null;
  const { from, to } = getHorizonRange('year', getLaterDate(trip.startDate, today));
  return { from, to: trip.endDate < to ? trip.endDate : to };
}

/** The `items` that fall in `range`, without `trip` itself. */
export function selectAwayItems(items: readonly AgendaItem[], trip: Trip, range: DateRange): AgendaItem[] {
  return items.filter(
    ({ kind, date, destination }) =>
      isInRange(date, range) &&
      !EXCLUDED_KINDS.has(kind) &&
      !(destination.type === 'record' && destination.id === trip.id),
  );
}
