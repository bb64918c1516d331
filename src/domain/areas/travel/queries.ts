import { compareStrings } from '../../../utils/collections';
import { capitalizeText, joinDetails } from '../../../utils/text';
import { getRecordDestination, type AgendaItem } from '../../agenda/agendaItem';
import type { QueryContext } from '../../context';
import {
  addDays,
  countDaysBetween,
  getLaterDate,
  type DateRange,
  type LocalDate,
} from '../../dates/localDate';
import type { Localizer } from '../../records/defineCollection';
import { prependToFirstPage } from '../../records/prependToFirstPage';
import type { Page } from '../../records/recordReader';
import type { AreaQueries } from '../areaQueryTypes';
import type { Task } from '../tasks/commands';
import type { Trip, TripItem } from './commands';
import type { TripList } from './schema';

export type TripStatus = 'planned' | 'active' | 'done';

export interface ListProgress {
  doneCount: number;
  totalCount: number;
}

export interface TripOverview {
  trip: Trip;
  packing: ListProgress;
}

const COPY_CANDIDATE_COUNT = 20;

export function getTripStatus({ startDate, endDate }: Trip, today: LocalDate): TripStatus {
  if (today < startDate) return 'planned';
  return today <= endDate ? 'active' : 'done';
}

export function getTripRange({ startDate, endDate }: Trip): DateRange {
  return { from: startDate, to: endDate };
}

export function countTripDays({ startDate, endDate }: Trip): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** The trips that end on or after `from`, by start date. `from` defaults to today. */
export async function listUpcomingTrips(context: QueryContext, from = context.today): Promise<Trip[]> {
  const trips = await context.reader.listRecords('trip', { from });
  return trips.sort((left, right) => compareStrings(left.startDate, right.startDate));
}

export async function getPackingProgress({ reader }: QueryContext, tripId: string): Promise<ListProgress> {
  const filter = { parentId: tripId, where: { list: 'packing' } };
  const [doneCount, totalCount] = await Promise.all([
    reader.countRecords('tripItem', { ...filter, isActive: false }),
    reader.countRecords('tripItem', filter),
  ]);
  return { doneCount, totalCount };
}

function loadOverviews(context: QueryContext, trips: readonly Trip[]): Promise<TripOverview[]> {
  return Promise.all(
    trips.map(async (trip) => ({ trip, packing: await getPackingProgress(context, trip.id) })),
  );
}

/** The trip under way, or else the one that starts soonest. */
async function findNextTrip(context: QueryContext): Promise<TripOverview | null> {
  const [trip] = await listUpcomingTrips(context);
  return trip ? { trip, packing: await getPackingProgress(context, trip.id) } : null;
}

/** Newest first. */
function listPastTrips({ reader, today }: QueryContext, page: Page): Promise<Trip[]> {
  return reader.listRecords('trip', { to: addDays(today, -1), order: 'desc', ...page });
}

export const listTrips = prependToFirstPage(listUpcomingTrips, listPastTrips);

/** In the order in which they were added. Without `list`, the items of both lists. */
export function listTripItems(
  { reader }: QueryContext,
  tripId: string,
  list?: TripList,
): Promise<TripItem[]> {
  return reader.listRecords('tripItem', { parentId: tripId, where: { list } });
}

export function listTripTasks({ reader }: QueryContext, tripId: string): Promise<Task[]> {
  return reader.listRecords('task', { isActive: true, where: { tripId } });
}

/** The latest trips that end no later than `trip` and have a packing list to copy. */
export async function listCopySources(context: QueryContext, trip: Trip): Promise<TripOverview[]> {
  const filter = { to: trip.endDate, order: 'desc', limit: COPY_CANDIDATE_COUNT } as const;
  const overviews = await loadOverviews(context, await context.reader.listRecords('trip', filter));
  return overviews.filter((overview) => overview.trip.id !== trip.id && overview.packing.totalCount > 0);
}

export async function loadTravelCard(context: QueryContext) {
  const [anyTrip] = await context.reader.listRecords('trip', { limit: 1 });
  return { hasTrips: anyTrip !== undefined, nextTrip: await findNextTrip(context) };
}

/** "7 of 12 packed". Empty while the list has no items. */
export function describePacking({ t }: Localizer, { doneCount, totalCount }: ListProgress): string {
  if (totalCount === 0) return '';
  return doneCount === totalCount ? t('travel.allPacked') : t('travel.packed', { doneCount, totalCount });
}

function describeTripEnd({ t, formatter }: Localizer, trip: Trip): string {
  return t('travel.until', { day: formatter.formatDayInline(trip.endDate) });
}

/** "Tomorrow", "In 12 days", "Until Saturday" or "40 days ago". */
export function describeTripTiming(context: Localizer & { today: LocalDate }, trip: Trip): string {
  const status = getTripStatus(trip, context.today);
  if (status === 'active') return describeTripEnd(context, trip);
  return capitalizeText(
    context.formatter.formatDayDistance(status === 'planned' ? trip.startDate : trip.endDate),
  );
}

/** A trip appears once in `range`: on its first day, or on the first day of a range that it runs into. */
function toAgendaItem(context: QueryContext, { trip, packing }: TripOverview, range: DateRange): AgendaItem {
  const date = getLaterDate(trip.startDate, range.from);
  return {
    key: `trip:${trip.id}:${date}`,
    kind: 'trip',
    area: 'travel',
    destination: getRecordDestination(trip),
    title: trip.name === trip.destination ? context.t('travel.tripTo', { name: trip.name }) : trip.name,
    subtitle: joinDetails(
      trip.endDate > date && describeTripEnd(context, trip),
      trip.startDate >= context.today && describePacking(context, packing),
    ),
    date,
    time: null,
  };
}

export const travelQueries: AreaQueries = {
  async listAgendaItems(context, range) {
    const trips = await listUpcomingTrips(context, range.from);
    const overviews = await loadOverviews(
      context,
      trips.filter((trip) => trip.startDate <= range.to),
    );
    return overviews.map((overview) => toAgendaItem(context, overview, range));
  },
  async getSummary(context) {
    const { t, formatter, reader, today } = context;
    const [trip] = await listUpcomingTrips(context);
    if (!trip) {
      const count = await reader.countRecords('trip');
      return count > 0 ? t('travel.pastCount', { count }) : null;
    }
    return getTripStatus(trip, today) === 'active'
      ? t('travel.summaryActive', { name: trip.name, day: formatter.formatDayInline(trip.endDate) })
      : t('travel.summaryPlanned', {
          name: trip.name,
          distance: formatter.formatDayDistance(trip.startDate),
        });
  },
};
