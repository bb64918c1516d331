import { joinDetails } from '../../utils/text';
import { getRecordDestination, type AgendaItem } from '../agenda/agendaItem';
import type { Trip } from '../areas/travel/commands';
import {
  describePacking,
  getPackingProgress,
  getTripRange,
  listUpcomingTrips,
} from '../areas/travel/queries';
import type { QueryContext } from '../context';
import { getHorizonRange } from '../dates/horizon';
import { addDays, getLaterDate, isInRange } from '../dates/localDate';
import { describeBirthday, listItemsOfKind } from './agendaItems';
import { toInsightReference, type Insight, type InsightAction, type InsightReference } from './insight';

const PACKING_NOTICE_DAYS = 2;

/** The area that supplies each kind of agenda item that can clash with a trip. */
export const TRIP_CONFLICT_AREAS = {
  bill: 'money',
  delivery: 'deliveries',
  birthday: 'people',
  appointment: 'health',
  registration: 'garage',
} as const;
type ConflictKind = keyof typeof TRIP_CONFLICT_AREAS;

function getTripReference(trip: Trip): InsightReference {
  return { area: 'travel', title: trip.name, destination: getRecordDestination(trip) };
}

/** The subject of the sentence, and what to do about it. A task is due the day before leaving. */
async function describeConflict(
  context: QueryContext,
  kind: ConflictKind,
  item: AgendaItem,
  trip: Trip,
): Promise<{ name: string; action: InsightAction }> {
  const { t, today } = context;
  const { title, completion, destination } = item;
  const dueDate = getLaterDate(addDays(trip.startDate, -1), today);
  if (kind === 'birthday') return describeBirthday(context, item, dueDate);
  if (kind === 'bill' && completion) {
    return {
      name: title,
      action: { type: 'complete', label: t('insights.actions.markPaid'), completion, title },
    };
  }
  if (kind === 'delivery' || kind === 'registration') {
    const taskTitle = t(`insights.tasks.${kind}`, { title });
    return {
      name: title,
      action: { type: 'addTask', label: t('insights.actions.remindMe'), title: taskTitle, dueDate },
    };
  }
  return { name: title, action: { type: 'open', label: t('insights.actions.reschedule'), destination } };
}

async function buildConflictInsight(
  context: QueryContext,
  kind: ConflictKind,
  item: AgendaItem,
  trip: Trip,
): Promise<Insight> {
  const { t, formatter } = context;
  const { name, action } = await describeConflict(context, kind, item, trip);
  const absence = trip.destination
    ? t('insights.whileIn', { destination: trip.destination })
    : t('insights.duringTrip', { name: trip.name });
  const tripReference = getTripReference(trip);
  return {
    key: `duringTrip:${item.key}:${item.date}`,
    date: item.date,
    text: t(`insights.conflicts.${kind}`, { name, day: formatter.formatOnDay(item.date), absence }),
    evidence: joinDetails(
      item.amount && formatter.formatMoney(item.amount),
      t('insights.awayDates', { dates: formatter.formatDateRange(getTripRange(trip)) }),
    ),
    references: [toInsightReference(item), tripReference],
    action,
    link: { label: t('insights.links.trip'), destination: tripReference.destination },
  };
}

/** The items of `kind` in the coming year that fall on a day of a trip, its first and last included. */
export async function listTripConflicts(context: QueryContext, kind: ConflictKind): Promise<Insight[]> {
  const year = getHorizonRange('year', context.today);
  const trips = (await listUpcomingTrips(context)).filter(({ startDate }) => startDate <= year.to);
  const [firstTrip] = trips;
  if (!firstTrip) return [];
  const lastDate = trips.map(({ endDate }) => endDate).reduce(getLaterDate);
  const items = await listItemsOfKind(context, TRIP_CONFLICT_AREAS[kind], kind, {
    from: getLaterDate(firstTrip.startDate, year.from),
    to: lastDate < year.to ? lastDate : year.to,
  });
  return Promise.all(
    items.flatMap((item) => {
      const trip = trips.find((candidate) => isInRange(item.date, getTripRange(candidate)));
      return trip ? [buildConflictInsight(context, kind, item, trip)] : [];
    }),
  );
}

async function listPackingInsights(context: QueryContext, trip: Trip): Promise<Insight[]> {
  const { t, formatter } = context;
  const packing = await getPackingProgress(context, trip.id);
  const count = packing.totalCount - packing.doneCount;
  if (count === 0) return [];
  const reference = getTripReference(trip);
  const day = formatter.formatOnDay(trip.startDate);
  return [
    {
      key: `packing:${trip.id}:${trip.startDate}`,
      date: trip.startDate,
      text: trip.destination
        ? t('insights.packingFor', { destination: trip.destination, day, count })
        : t('insights.packing', { name: trip.name, day, count }),
      evidence: describePacking(context, packing),
      references: [reference],
      action: {
        type: 'open',
        label: t('insights.actions.finishPacking'),
        destination: reference.destination,
      },
    },
  ];
}

/** A trip that starts from today to today+2 with items left to pack. */
export async function listUnpackedTrips(context: QueryContext): Promise<Insight[]> {
  const range = { from: context.today, to: addDays(context.today, PACKING_NOTICE_DAYS) };
  const trips = (await listUpcomingTrips(context)).filter(({ startDate }) => isInRange(startDate, range));
  return (await Promise.all(trips.map((trip) => listPackingInsights(context, trip)))).flat();
}
