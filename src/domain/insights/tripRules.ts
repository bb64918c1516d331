import { joinDetails } from '../../utils/text';
import { getRecordDestination, type AgendaItem } from '../agenda/agendaItem';
import { listAreaAgenda } from '../agenda/listAgenda';
import type { Trip } from '../areas/travel/commands';
import {
  describePacking,
  getPackingProgress,
  getTripRange,
  listUpcomingTrips,
} from '../areas/travel/queries';
import type { QueryContext } from '../context';
import { getHorizonRange } from '../dates/horizon';
import { addDays, getLaterDate, isInRange, type LocalDate } from '../dates/localDate';
import { describeBirthday, listNextBirthdays } from './birthdays';
import type { Insight, InsightAction, InsightReference, InsightSubject } from './insight';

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

function getConflictAction({ t }: QueryContext, item: AgendaItem, dueDate: LocalDate): InsightAction {
  const { kind, title, completion, destination } = item;
  if (kind === 'bill' && completion) {
    return { type: 'complete', label: t('insights.actions.markPaid'), completion, title };
  }
  if (kind === 'delivery' || kind === 'registration') {
    const taskTitle = t(`insights.tasks.${kind}`, { title });
    return { type: 'createTask', label: t('insights.actions.remindMe'), title: taskTitle, dueDate };
  }
  return { type: 'open', label: t('insights.actions.reschedule'), destination };
}

function describeItem(context: QueryContext, item: AgendaItem, dueDate: LocalDate): InsightSubject {
  const { key, date, amount, area, title, destination } = item;
  return {
    key,
    date,
    amount,
    reference: { area, title, destination },
    action: getConflictAction(context, item, dueDate),
  };
}

function buildConflictInsight(
  { t, formatter }: QueryContext,
  kind: ConflictKind,
  subject: InsightSubject,
  trip: Trip,
): Insight {
  const { key, date, amount, reference, action } = subject;
  const absence = trip.destination
    ? t('insights.whileIn', { destination: trip.destination })
    : t('insights.duringTrip', { name: trip.name });
  const tripReference = getTripReference(trip);
  return {
    key: `duringTrip:${key}:${date}`,
    date,
    text: t(`insights.conflicts.${kind}`, {
      name: reference.title,
      day: formatter.formatOnDay(date),
      absence,
    }),
    evidence: joinDetails(
      amount && formatter.formatMoney(amount),
      t('insights.awayDates', { dates: formatter.formatDateRange(getTripRange(trip)) }),
    ),
    references: [reference, tripReference],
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
  const range = {
    from: getLaterDate(firstTrip.startDate, year.from),
    to: lastDate < year.to ? lastDate : year.to,
  };

  function matchTrips<Item extends { date: LocalDate }>(
    items: Item[],
    describe: (context: QueryContext, item: Item, dueDate: LocalDate) => InsightSubject,
  ): Insight[] {
    return items.flatMap((item) => {
      const trip = trips.find((candidate) => isInRange(item.date, getTripRange(candidate)));
      if (!trip || !isInRange(item.date, range)) return [];
      // A task that the insight offers is due the day before leaving.
      const dueDate = getLaterDate(addDays(trip.startDate, -1), context.today);
      return [buildConflictInsight(context, kind, describe(context, item, dueDate), trip)];
    });
  }

  if (kind === 'birthday')
    return matchTrips(await listNextBirthdays(context, trips.map(getTripRange)), describeBirthday);
  const items = await listAreaAgenda(context, TRIP_CONFLICT_AREAS[kind], range);
  return matchTrips(
    items.filter((item) => item.kind === kind),
    describeItem,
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
