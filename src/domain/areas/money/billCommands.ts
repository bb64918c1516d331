import type { CommandContext } from '../../context';
import { assertNotFuture } from '../../dates/assertNotFuture';
import { getMonthRange, getMonthStart, type LocalDate } from '../../dates/localDate';
import { CommandError } from '../../errors';
import { deleteRecord, deriveRecordId, putRecord, type RecordChange } from '../../records/changes';
import type { FieldsOf, InputOf } from '../../records/collections';
import { findUnpaidDate, loadBillSchedule, type Bill, type BillPayment } from './billOccurrences';

export function putBillPayment(fields: FieldsOf<'billPayment'>): RecordChange {
  return putRecord('billPayment', deriveRecordId('billPayment', fields.billId, fields.dueDate), fields);
}

export function saveBillPayment(
  { t, today }: CommandContext,
  fields: FieldsOf<'billPayment'>,
): RecordChange[] {
  assertNotFuture(fields.paidOn, today, { field: 'paidOn', userMessage: t('money.errors.futureDate') });
  return [putBillPayment(fields)];
}

function listPaymentsInMonth({ reader }: CommandContext, billId: string, date: LocalDate) {
  return reader.listRecords('billPayment', { parentId: billId, ...getMonthRange(date) });
}

async function assertMonthIsUnpaid(context: CommandContext, billId: string, dueDate: LocalDate) {
  if ((await listPaymentsInMonth(context, billId, dueDate)).length === 0) return;
  throw new CommandError(`dueDate (${dueDate}) is in a month that bill ${billId} has a payment for`, {
    field: 'dueDate',
    userMessage: context.t('money.bills.errors.monthPaid', {
      month: context.formatter.formatDate(dueDate, 'monthWithYear'),
    }),
  });
}

/** Keeps a paid one-time bill paid when its date is corrected. */
async function movePayments(
  context: CommandContext,
  bill: Bill,
  dueDate: LocalDate,
): Promise<RecordChange[]> {
  const payments = await listPaymentsInMonth(context, bill.id, bill.dueDate);
  return payments
    .filter((payment) => payment.dueDate !== dueDate)
    .flatMap((payment) => [deleteRecord(payment), putBillPayment({ ...payment, dueDate })]);
}

/**
 * Creates or edits a bill. In an edit, `fields.dueDate` is the date of the oldest unpaid occurrence.
 * A new date or rule starts the schedule again from there, and earlier payments stay as history.
 */
export async function saveBill(
  context: CommandContext,
  id: string,
  fields: InputOf<'bill'>,
): Promise<RecordChange[]> {
  const { dueDate, repeat = 'none' } = fields;
  const putBill = putRecord('bill', id, fields);
  const previous = await context.reader.getRecord('bill', id);
  if (!previous) return [putBill];

  const unpaidDate = findUnpaidDate(await loadBillSchedule(context, previous));
  if (dueDate === (unpaidDate ?? previous.dueDate) && repeat === previous.repeat) {
    // The stored anchor stays: restarting from 28 February would lose day 31.
    return [putRecord('bill', id, { ...fields, dueDate: previous.dueDate })];
  }
  if (unpaidDate !== null) {
    await assertMonthIsUnpaid(context, id, dueDate);
    return [putBill];
  }
  return repeat === 'none' ? [putBill, ...(await movePayments(context, previous, dueDate))] : [putBill];
}

/** Pays the occurrence due on `dueDate`, or the oldest unpaid one. No changes when it is paid or gone. */
export async function payBill(
  context: CommandContext,
  billId: string,
  dueDate: LocalDate | null = null,
): Promise<RecordChange[]> {
  const bill = await context.reader.getRecord('bill', billId);
  if (!bill) return [];
  const schedule = await loadBillSchedule(context, bill);
  const date = dueDate ?? findUnpaidDate(schedule);
  if (date === null || findUnpaidDate(schedule, date) !== date) return [];
  const { amountMinor, currency } = bill;
  return [putBillPayment({ billId, dueDate: date, paidOn: context.today, amountMinor, currency })];
}

/** False for a payment from before the schedule was changed: its occurrence no longer exists. */
export function canReopenPayment(bill: Bill, payment: BillPayment): boolean {
  return payment.dueDate >= getMonthStart(bill.dueDate);
}

/** Removes a payment, so that its occurrence is owed again. */
export function reopenPayment(payment: BillPayment): RecordChange[] {
  return [deleteRecord(payment)];
}
