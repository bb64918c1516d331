import { sumBy } from '../../../utils/collections';
import type { CommandContext, QueryContext } from '../../context';
import { assertNotFuture } from '../../dates/assertNotFuture';
import { addDays, isInRange, listDates, type DateRange, type LocalDate } from '../../dates/localDate';
import { CommandError } from '../../errors';
import type { Money } from '../../numbers/money';
import { deleteRecord, deriveRecordId, putRecord, type RecordChange } from '../../records/changes';
import type { FieldsOf, RecordOf } from '../../records/collections';
import type { Page } from '../../records/recordReader';

export type SalesDay = RecordOf<'salesDay'>;

export interface SalesPeriod {
  dayCount: number;
  proceeds: Money;
  units: number;
  /** Against the period before: 0.1 is 10% more. Null when that period had no proceeds. */
  changeRatio: number | null;
}

/** The sales in one currency. */
export interface SalesSummary {
  currency: string;
  /** The last 30 days. They end yesterday until today has an entry. */
  range: DateRange;
  dailyProceedsMinor: number[];
  week: SalesPeriod;
  month: SalesPeriod;
}

const WEEK_DAY_COUNT = 7;
const MONTH_DAY_COUNT = 30;

/** Creates the entry for that date and currency, or replaces it. */
export function putSalesDay(fields: FieldsOf<'salesDay'>): RecordChange {
  return putRecord('salesDay', deriveRecordId('salesDay', fields.date, fields.currency), fields);
}

/** Like `putSalesDay`, but it never overwrites an entry other than `previousId`. */
export async function saveSalesDay(
  { reader, today, t }: CommandContext,
  previousId: string | undefined,
  fields: FieldsOf<'salesDay'>,
): Promise<RecordChange[]> {
  assertNotFuture(fields.date, today, { field: 'date', userMessage: t('money.errors.futureDate') });
  const change = putSalesDay(fields);
  if (change.id === previousId) return [change];
  if (await reader.getRecord('salesDay', change.id)) {
    throw new CommandError(`date (${fields.date}) already has sales in currency ${fields.currency}`, {
      field: 'date',
      userMessage: t('money.sales.errors.duplicate'),
    });
  }
  return previousId ? [deleteRecord({ collection: 'salesDay', id: previousId }), change] : [change];
}

export function listSalesDays({ reader }: QueryContext, page: Page): Promise<SalesDay[]> {
  return reader.listRecords('salesDay', { order: 'desc', ...page });
}

function getTrailingRange(to: LocalDate, dayCount: number): DateRange {
  return { from: addDays(to, 1 - dayCount), to };
}

/** The days that the summaries read: two 30-day periods that end today or yesterday. */
export function getSalesReportRange(today: LocalDate): DateRange {
  return getTrailingRange(today, 2 * MONTH_DAY_COUNT + 1);
}

function summarizeCurrency(days: SalesDay[], currency: string, lastDate: LocalDate): SalesSummary {
  const selectDays = (range: DateRange) =>
    days.filter((day) => day.currency === currency && isInRange(day.date, range));
  const sumProceeds = (range: DateRange) => sumBy(selectDays(range), (day) => day.proceedsMinor);

  function summarizePeriod(dayCount: number): SalesPeriod {
    const range = getTrailingRange(lastDate, dayCount);
    const amountMinor = sumProceeds(range);
    const previousMinor = sumProceeds(getTrailingRange(addDays(range.from, -1), dayCount));
    return {
      dayCount,
      proceeds: { amountMinor, currency },
      units: sumBy(selectDays(range), (day) => day.units),
      changeRatio: previousMinor > 0 ? (amountMinor - previousMinor) / previousMinor : null,
    };
  }

  const range = getTrailingRange(lastDate, MONTH_DAY_COUNT);
  return {
    currency,
    range,
    dailyProceedsMinor: listDates(range).map((date) => sumProceeds({ from: date, to: date })),
    week: summarizePeriod(WEEK_DAY_COUNT),
    month: summarizePeriod(MONTH_DAY_COUNT),
  };
}

/** One summary for each currency with sales in the last 60 days, the user's own first. */
export async function listSalesSummaries({ reader, today, settings }: QueryContext): Promise<SalesSummary[]> {
  const days = await reader.listRecords('salesDay', getSalesReportRange(today));
  // A day that has not been reported yet would read as a drop against the period before.
  const lastDate = days.at(-1)?.date === today ? today : addDays(today, -1);
  return [...new Set(days.map((day) => day.currency))]
    .sort((left, right) => Number(right === settings.currency) - Number(left === settings.currency))
    .map((currency) => summarizeCurrency(days, currency, lastDate));
}
