import { getRecordDestination, type AgendaItem } from '../../agenda/agendaItem';
import type { CommandContext, QueryContext } from '../../context';
import { isInRange, type DateRange } from '../../dates/localDate';
import { CommandError } from '../../errors';
import type { Formatter } from '../../format/formatter';
import { patchRecord, putRecord, type RecordChange } from '../../records/changes';
import type { InputOf, RecordOf } from '../../records/collections';
import type { Localizer } from '../../records/defineCollection';
import type { Page } from '../../records/recordReader';
import { watchItemSchema } from './schema';

export type WatchItem = RecordOf<'watchItem'>;

export interface PriceAlert {
  field: 'alertAbove' | 'alertBelow';
  threshold: number;
  isTriggered: boolean;
}

/** Unlike an amount of money, a price can be finer than the currency's minor unit. */
export function formatPrice({ locale }: Formatter, price: number, currency: string): string {
  return price.toLocaleString(locale, { style: 'currency', currency, maximumFractionDigits: 6 });
}

export function listPriceAlerts(item: WatchItem): PriceAlert[] {
  const { lastPrice } = item;
  return (['alertAbove', 'alertBelow'] as const).flatMap((field) => {
    const threshold = item[field];
    if (threshold === null) return [];
    const isTriggered =
      lastPrice !== null && (field === 'alertAbove' ? lastPrice > threshold : lastPrice < threshold);
    return [{ field, threshold, isTriggered }];
  });
}

/** "Above your $200.00 alert", or null while no alert is triggered. */
export function describeTriggeredAlert({ t, formatter }: Localizer, item: WatchItem): string | null {
  const alert = listPriceAlerts(item).find(({ isTriggered }) => isTriggered);
  if (!alert) return null;
  return t(`money.watchlist.triggered.${alert.field}`, {
    price: formatPrice(formatter, alert.threshold, item.currency),
  });
}

export function listWatchItems({ reader }: QueryContext, page?: Page): Promise<WatchItem[]> {
  return reader.listRecords('watchItem', page);
}

export async function listPriceAlertItems(context: QueryContext, range: DateRange): Promise<AgendaItem[]> {
  if (!isInRange(context.today, range)) return [];
  return (await listWatchItems(context)).flatMap((item): AgendaItem[] => {
    const attentionReason = describeTriggeredAlert(context, item);
    if (attentionReason === null || item.lastPrice === null) return [];
    const price = formatPrice(context.formatter, item.lastPrice, item.currency);
    return [
      {
        key: `priceAlert:${item.id}`,
        kind: 'priceAlert',
        area: 'money',
        destination: getRecordDestination(item),
        title: context.t('money.watchlist.symbolAtPrice', { symbol: item.symbol, price }),
        subtitle: attentionReason,
        date: context.today,
        time: null,
        attentionReason,
      },
    ];
  });
}

/** Creates or edits a symbol. `fetchedAt` becomes the current time only when the price changes. */
export async function saveWatchItem(
  { reader, now, t }: CommandContext,
  id: string,
  input: InputOf<'watchItem'>,
): Promise<RecordChange[]> {
  const fields = watchItemSchema.parse(input);
  const { symbol, currency, lastPrice } = fields;
  const matches = await reader.listRecords('watchItem', { where: { symbol, currency } });
  if (matches.some((item) => item.id !== id)) {
    throw new CommandError(`symbol (${symbol}) is already listed in currency ${currency}`, {
      field: 'symbol',
      userMessage: t('money.watchlist.errors.duplicate', { symbol }),
    });
  }
  const previous = await reader.getRecord('watchItem', id);
  const pricedAt = previous?.lastPrice === lastPrice ? previous.fetchedAt : now.toISOString();
  return [putRecord('watchItem', id, { ...fields, fetchedAt: lastPrice === null ? null : pricedAt })];
}

export function removePriceAlert({ id }: WatchItem, { field }: PriceAlert): RecordChange[] {
  return [patchRecord('watchItem', id, { [field]: null })];
}
