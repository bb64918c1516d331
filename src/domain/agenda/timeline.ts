import { groupBy } from '../../utils/collections';
import type { Horizon } from '../dates/horizon';
import { getMonthStart, isInRange, listDates, type DateRange, type LocalDate } from '../dates/localDate';
import type { AgendaItem } from './agendaItem';

/** A day, or for the year horizon a month, identified by its first date. */
export interface TimelinePeriod {
  startDate: LocalDate;
  items: AgendaItem[];
}

/** Every period of `range`, empty ones included. `items` must be in date order. */
export function buildTimeline(
  items: readonly AgendaItem[],
  horizon: Horizon,
  range: DateRange,
): TimelinePeriod[] {
  const getStartDate = horizon === 'year' ? getMonthStart : (date: LocalDate) => date;
  const itemsByPeriod = groupBy(
    items.filter((item) => isInRange(item.date, range)),
    (item) => getStartDate(item.date),
  );
  const startDates = new Set(listDates(range).map(getStartDate));
  return [...startDates].map((startDate) => ({ startDate, items: itemsByPeriod.get(startDate) ?? [] }));
}
