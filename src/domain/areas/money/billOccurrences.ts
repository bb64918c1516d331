import { compareStrings, groupBy } from '../../../utils/collections';
import type { Completion } from '../../agenda/agendaItem';
import type { QueryContext } from '../../context';
import {
  addDays,
  addMonths,
  getMonthStart,
  isInRange,
  type DateRange,
  type LocalDate,
} from '../../dates/localDate';
import { findOccurrence } from '../../dates/recurrence';
import type { Money } from '../../numbers/money';
import type { RecordOf } from '../../records/collections';
import type { MonthRun } from '../../records/recordReader';

export type Bill = RecordOf<'bill'>;
export type BillPayment = RecordOf<'billPayment'>;

export interface BillOccurrence {
  bill: Bill;
  dueDate: LocalDate;
  /** The bill's current amount while it is owed, and what was paid afterwards. */
  amount: Money;
}

export interface PaidOccurrence extends BillOccurrence {
  payment: BillPayment;
}

/** Without `from`, it reaches back to the oldest unpaid occurrence. */
type OwedRange = Pick<DateRange, 'to'> & Partial<DateRange>;

/** A bill with the months that its payments settle. The bill itself stores no paid state. */
export interface BillSchedule {
  bill: Bill;
  /** A payment settles its whole month, so it still counts after the due day moves. */
  paidRuns: readonly MonthRun[];
}

export async function loadBillSchedule({ reader }: QueryContext, bill: Bill): Promise<BillSchedule> {
  return { bill, paidRuns: await reader.listChildMonthRuns('billPayment', [bill.id]) };
}

/** Every bill but the one-time bills that are paid, without reading a payment record. */
export async function listBillSchedules({ reader }: QueryContext): Promise<BillSchedule[]> {
  const [repeatingBills, unpaidOneTimeBills] = await Promise.all([
    reader.listRecords('bill', { isActive: true }),
    reader.listInactiveWithoutChild('bill', 'billPayment'),
  ]);
  const billIds = repeatingBills.map(({ id }) => id);
  const runsByBillId = groupBy(
    await reader.listChildMonthRuns('billPayment', billIds),
    (run) => run.parentId,
  );
  return [...repeatingBills, ...unpaidOneTimeBills].map((bill) => ({
    bill,
    paidRuns: runsByBillId.get(bill.id) ?? [],
  }));
}

/** The first unpaid occurrence on or after `from`. Null when there is none. */
export function findUnpaidDate(schedule: BillSchedule, from = schedule.bill.dueDate): LocalDate | null {
  const date = findOccurrence(schedule.bill.dueDate, schedule.bill.repeat, from);
  if (date === null) return null;
  const paidRun = schedule.paidRuns.find((run) => isInRange(getMonthStart(date), run));
  return paidRun ? findUnpaidDate(schedule, addMonths(paidRun.to, 1)) : date;
}

export function createOccurrence(bill: Bill, dueDate: LocalDate): BillOccurrence {
  return { bill, dueDate, amount: { amountMinor: bill.amountMinor, currency: bill.currency } };
}

export function listUnpaidOccurrences(schedule: BillSchedule, range: OwedRange): BillOccurrence[] {
  const occurrences: BillOccurrence[] = [];
  let date = findUnpaidDate(schedule, range.from);
  while (date !== null && date <= range.to) {
    occurrences.push(createOccurrence(schedule.bill, date));
    date = findUnpaidDate(schedule, addDays(date, 1));
  }
  return occurrences;
}

export function compareOccurrences(left: BillOccurrence, right: BillOccurrence): number {
  return compareStrings(left.dueDate, right.dueDate) || compareStrings(left.bill.name, right.bill.name);
}

/** The unpaid occurrences of every bill, by due date. Leave `from` out to include what is overdue. */
export async function listOwedOccurrences(
  context: QueryContext,
  range: OwedRange,
): Promise<BillOccurrence[]> {
  const schedules = await listBillSchedules(context);
  return schedules.flatMap((schedule) => listUnpaidOccurrences(schedule, range)).sort(compareOccurrences);
}

/** Pairs each payment with its bill, keeping the order. */
export async function attachBills(
  { reader }: QueryContext,
  payments: BillPayment[],
): Promise<PaidOccurrence[]> {
  const records = await reader.getRecords([...new Set(payments.map(({ billId }) => billId))]);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return payments.flatMap((payment) => {
    const bill = recordsById.get(payment.billId);
    const { dueDate, amountMinor, currency } = payment;
    return bill?.collection === 'bill' ? [{ bill, dueDate, amount: { amountMinor, currency }, payment }] : [];
  });
}

/** The paid occurrences that were due in `range`, by due date. */
export async function listPaidOccurrences(
  context: QueryContext,
  range: DateRange,
): Promise<PaidOccurrence[]> {
  return attachBills(context, await context.reader.listRecords('billPayment', range));
}

export function getBillCompletion({ bill, dueDate }: Pick<BillOccurrence, 'bill' | 'dueDate'>): Completion {
  return { area: 'money', id: bill.id, date: dueDate, time: null };
}
