import { getRecordDestination, type AgendaItem } from '../../agenda/agendaItem';
import { describeDueDate } from '../../agenda/describeDueDate';
import type { QueryContext } from '../../context';
import {
  addDays,
  getLaterDate,
  getMonthRange,
  isInRange,
  type DateRange,
  type LocalDate,
} from '../../dates/localDate';
import { sumByCurrency } from '../../numbers/money';
import type { Page } from '../../records/recordReader';
import {
  attachBills,
  compareOccurrences,
  createOccurrence,
  findUnpaidDate,
  getBillCompletion,
  listBillSchedules,
  listOwedOccurrences,
  listPaidOccurrences,
  listUnpaidOccurrences,
  loadBillSchedule,
  type BillOccurrence,
  type BillSchedule,
  type PaidOccurrence,
} from './billOccurrences';

const ATTENTION_DAY_COUNT = 3;

/** Everything owed up to `to`, or else the next occurrence, so that no open bill is missing from a list. */
function listOpenOccurrences(schedule: BillSchedule, to: LocalDate): BillOccurrence[] {
  const nextDate = findUnpaidDate(schedule);
  if (nextDate === null) return [];
  return nextDate > to
    ? [createOccurrence(schedule.bill, nextDate)]
    : listUnpaidOccurrences(schedule, { to });
}

/** The open occurrences of every bill, and this month's totals. `dueTotals` includes what is overdue. */
export async function loadBillsOverview(context: QueryContext) {
  const month = getMonthRange(context.today);
  const [schedules, payments] = await Promise.all([
    listBillSchedules(context),
    listPaidOccurrences(context, month),
  ]);
  const occurrences = schedules
    .flatMap((schedule) => listOpenOccurrences(schedule, month.to))
    .sort(compareOccurrences);
  const dueOccurrences = occurrences.filter(({ dueDate }) => dueDate <= month.to);
  return {
    occurrences,
    dueCount: dueOccurrences.length,
    dueTotals: sumByCurrency(dueOccurrences.map(({ amount }) => amount)),
    paidCount: payments.length,
    paidTotals: sumByCurrency(payments.map(({ amount }) => amount)),
  };
}

export type BillsOverview = Awaited<ReturnType<typeof loadBillsOverview>>;

/** What one bill owes up to today, or else its next occurrence. */
export async function listBillOccurrences(context: QueryContext, billId: string): Promise<BillOccurrence[]> {
  const bill = await context.reader.getRecord('bill', billId);
  return bill ? listOpenOccurrences(await loadBillSchedule(context, bill), context.today) : [];
}

/** Newest first, for one bill or for all. */
export async function listPaymentHistory(
  context: QueryContext,
  page: Page,
  billId?: string,
): Promise<PaidOccurrence[]> {
  const filter = { parentId: billId, order: 'desc', ...page } as const;
  return attachBills(context, await context.reader.listRecords('billPayment', filter));
}

/** Whether an unpaid occurrence on `dueDate` is in "Needs you". */
export function isBillUrgent(dueDate: LocalDate, today: LocalDate): boolean {
  return dueDate <= addDays(today, ATTENTION_DAY_COUNT);
}

export function describeBillAttention(
  context: Pick<QueryContext, 't' | 'formatter' | 'today'>,
  dueDate: LocalDate,
): Pick<AgendaItem, 'attentionReason' | 'isOverdue'> {
  if (dueDate < context.today) return describeDueDate(context, dueDate);
  if (!isBillUrgent(dueDate, context.today)) return {};
  return {
    attentionReason: context.t('money.bills.billDue', { day: context.formatter.formatOnDay(dueDate) }),
  };
}

export async function listBillAgendaItems(context: QueryContext, range: DateRange): Promise<AgendaItem[]> {
  const owedRange = isInRange(context.today, range)
    ? { to: getLaterDate(range.to, addDays(context.today, ATTENTION_DAY_COUNT)) }
    : range;
  const occurrences = await listOwedOccurrences(context, owedRange);
  return occurrences.map(({ bill, dueDate, amount }) => ({
    key: `bill:${bill.id}:${dueDate}`,
    kind: 'bill',
    area: 'money',
    destination: getRecordDestination(bill),
    title: bill.name,
    subtitle: bill.repeat === 'none' ? '' : context.t(`repeat.${bill.repeat}`),
    date: dueDate,
    time: null,
    amount,
    completion: getBillCompletion({ bill, dueDate }),
    ...describeBillAttention(context, dueDate),
  }));
}
