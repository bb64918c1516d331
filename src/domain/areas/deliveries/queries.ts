import { getRecordDestination, type AgendaItem } from '../../agenda/agendaItem';
import type { QueryContext } from '../../context';
import { countDaysBetween, type LocalDate } from '../../dates/localDate';
import type { Localizer } from '../../records/defineCollection';
import { prependToFirstPage } from '../../records/prependToFirstPage';
import { listRankedRecords } from '../../records/rankedLists';
import type { Page } from '../../records/recordReader';
import type { AreaQueries } from '../areaQueryTypes';
import { markDeliveryArrived, type Delivery } from './commands';

export type DeliveryStatus = 'late' | 'expected' | 'arrived';

export function getDeliveryStatus({ expectedDate, arrivedOn }: Delivery, today: LocalDate): DeliveryStatus {
  if (arrivedOn !== null) return 'arrived';
  return expectedDate !== null && expectedDate < today ? 'late' : 'expected';
}

/** The deliveries on the way by expected date, followed by those without one. */
export function listExpectedDeliveries({ reader }: QueryContext): Promise<Delivery[]> {
  return listRankedRecords(reader, { collection: 'delivery' });
}

/** Newest first. */
function listArrivedDeliveries({ reader }: QueryContext, page: Page): Promise<Delivery[]> {
  return reader.listRecords('delivery', { isActive: false, order: 'desc', ...page });
}

export const listDeliveries = prependToFirstPage(listExpectedDeliveries, listArrivedDeliveries);

export async function loadDeliveriesCard(context: QueryContext) {
  const [anyDelivery] = await context.reader.listRecords('delivery', { limit: 1 });
  return { hasDeliveries: anyDelivery !== undefined, deliveries: await listExpectedDeliveries(context) };
}

/** "Expected on Thursday", "2 days late", "Arrived yesterday" or "No date yet". */
export function describeDeliveryTiming(
  { t, formatter, today }: Localizer & { today: LocalDate },
  { expectedDate, arrivedOn }: Delivery,
): string {
  if (arrivedOn !== null) return t('deliveries.arrivedOn', { day: formatter.formatOnDay(arrivedOn) });
  if (expectedDate === null) return t('deliveries.noDate');
  return expectedDate < today
    ? t('deliveries.daysLate', { count: countDaysBetween(expectedDate, today) })
    : t('deliveries.expectedOn', { day: formatter.formatOnDay(expectedDate) });
}

function listAgendaOccurrences({ t }: QueryContext, delivery: Delivery): AgendaItem[] {
  const { id, label, carrier, expectedDate } = delivery;
  if (expectedDate === null) return [];
  return [
    {
      key: `delivery:${id}:${expectedDate}`,
      kind: 'delivery',
      area: 'deliveries',
      destination: getRecordDestination(delivery),
      title: label,
      subtitle: carrier ? t('deliveries.byCarrier', { carrier }) : t('deliveries.delivery'),
      date: expectedDate,
      time: null,
    },
  ];
}

export const deliveriesQueries: AreaQueries = {
  async listAgendaItems(context, range) {
    const deliveries = await context.reader.listRecords('delivery', { isActive: true, ...range });
    return deliveries.flatMap((delivery) => listAgendaOccurrences(context, delivery));
  },
  completeItem: (context, { id }) => markDeliveryArrived(context, id),
  async getSummary(context) {
    const { hasDeliveries, deliveries } = await loadDeliveriesCard(context);
    if (deliveries.length > 0) return context.t('deliveries.expectedCount', { count: deliveries.length });
    return hasDeliveries ? context.t('deliveries.allArrived') : null;
  },
};
