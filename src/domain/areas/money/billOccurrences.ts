import { compareStrings, groupBy } from '../../../utils/collections';
import type { Completion } from '../../agenda/agendaItem';
import type { QueryContext } from '../../context';
import { addDays, getMonthStart, type DateRange, type LocalDate } from '../../dates/localDate';
import { findOccurrence } from '../../dates/recurrence';
import type { Money } from '../../numbers/money';
import type { RecordOf } from '../../records/collections';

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

/** A bill with the payments that can still decide what it owes. */
export interface BillSchedule {
  bill: Bill;
  /** Month starts. A payment settles its whole month, so it still counts after the due day moves. */
  paidMonths: ReadonlySet<LocalDate>;
}

function getFirstOpenDate({ dueDate, paidThrough }: Bill): LocalDate {
  return paidThrough === null ? dueDate : addDays(paidThrough, 1);
}

export async function loadBillSchedule({ reader }: QueryContext, bill: Bill): Promise<BillSchedule> {
  const from = getMonthStart(getFirstOpenDate(bill));
  const paidDates = await reader.listDates('billPayment', { parentId: bill.id, from });
  return { bill, paidMonths: new Set(paidDates.map(getMonthStart)) };
}

/** Every bill but the one-time bills that are paid. One query serves all that owe nothing from an earlier month. */
export async function listBillSchedules(context: QueryContext): Promise<BillSchedule[]> {
  const from = getMonthStart(context.today);
  const [bills, payments] = await Promise.all([
    context.reader.listRecords('bill', { isActive: true }),
    context.reader.listRecords('billPayment', { from }),
  ]);
  const paymentsByBillId = groupBy(payments, (payment) => payment.billId);
  return Promise.all(
    bills.map((bill) => {
      const firstDate = findOccurrence(bill.dueDate, bill.repeat, getFirstOpenDate(bill));
      if (firstDate !== null && firstDate < from) return loadBillSchedule(context, bill);
      const paidMonths = (paymentsByBillId.get(bill.id) ?? []).map(({ dueDate }) => getMonthStart(dueDate));
      return { bill, paidMonths: new Set(paidMonths) };
    }),
  );
}

/** The first unpaid occurrence on or after `from`. Null when there is none. */
export function findUnpaidDate({ bill, paidMonths }: BillSchedule, from?: LocalDate): LocalDate | null {
  const firstOpenDate = getFirstOpenDate(bill);
  let date = findOccurrence(bill.dueDate, bill.repeat, from && from > firstOpenDate ? from : firstOpenDate);
  while (date !== null && paidMonths.has(getMonthStart(date))) {
    date = findOccurrence(bill.dueDate, bill.repeat, addDays(date, 1));
  }
  return date;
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
