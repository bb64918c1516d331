import { joinDetails } from '../../../utils/text';
import type { Bill, BillOccurrence } from '../../areas/money/billOccurrences';
import type { QueryContext } from '../../context';
import type { LocalDate } from '../../dates/localDate';
import { sumByCurrency } from '../../numbers/money';
import { citeRecord, type Citation } from '../answer';
import { createPattern } from '../questionTopic';
import { filterBySubject } from '../subject';
import { VEHICLE_WORDS } from './vehicle';

export const BILL_WORDS = 'bills?|payments?|facturas?|recibos?|pagos?';
export const MONEY_WORDS = 'money|amount|sum|adds?|during|over|dinero|importe|suman?|durante';
export const COST_WORDS = 'how much|costs?|c[oa]me to|cuanto|cuesta|costo|costado';

export function citeOccurrence(
  context: QueryContext,
  { bill, amount }: BillOccurrence,
  date: LocalDate,
): Citation {
  return citeRecord(
    context,
    bill,
    joinDetails(context.formatter.formatMoney(amount), context.formatter.formatDay(date)),
  );
}

export function formatTotal({ formatter }: QueryContext, occurrences: readonly BillOccurrence[]): string {
  return formatter.formatTotals(sumByCurrency(occurrences.map(({ amount }) => amount)));
}

/** The bills that `subject` names. Null stands for every bill. */
export async function findNamedBills(
  { reader }: QueryContext,
  subject: readonly string[],
): Promise<Bill[] | null> {
  if (subject.length === 0) return null;
  // "The car" costs more than the bill "Car insurance".
  if (subject.every((word) => createPattern(VEHICLE_WORDS).test(word))) return [];
  return filterBySubject(await reader.listRecords('bill'), subject, ({ name }) => name);
}

export function filterByBills<Item extends BillOccurrence>(
  occurrences: Item[],
  bills: Bill[] | null,
): Item[] {
  return bills ? occurrences.filter(({ bill }) => bills.some(({ id }) => id === bill.id)) : occurrences;
}
