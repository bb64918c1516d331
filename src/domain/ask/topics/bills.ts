import {
  attachBills,
  listOwedOccurrences,
  type Bill,
  type BillOccurrence,
  type PaidOccurrence,
} from '../../areas/money/billOccurrences';
import { listBillOccurrences, listPaymentHistory, loadBillsOverview } from '../../areas/money/billQueries';
import { getTripRange, listUpcomingTrips } from '../../areas/travel/queries';
import {
  addDays,
  addMonths,
  getMonthRange,
  isInRange,
  type DateRange,
  type LocalDate,
} from '../../dates/localDate';
import { sumByCurrency } from '../../numbers/money';
import { joinDetails } from '../../../utils/text';
import type { QueryContext } from '../../context';
import { createPattern, PAST_TENSE, type Question, type QuestionTopic } from '../questionTopic';
import { citeRecord, createAnswer, joinSentences, type Answer, type Citation } from '../answer';
import { describePeriod } from '../period';
import { filterBySubject } from '../subject';

// Payments are indexed by due date, so those made in a period are looked for this far around it.
const PAYMENT_MARGIN_MONTHS = 12;

const BILL_WORDS = 'bills?|payments?|facturas?|recibos?|pagos?';
const MONEY_WORDS = 'money|amount|sum|during|over|dinero|importe|suma|durante';
const OVERDUE_WORDS = 'overdue|late|past due|(?:atrasad|retrasad|vencid)[oa]s?';
const NEXT_BILL = createPattern('next (?:bill|payment)', '(?:proxim[oa]|siguiente) (?:factura|recibo|pago)');

function citeOccurrence(context: QueryContext, { bill, amount }: BillOccurrence, date: LocalDate): Citation {
  return citeRecord(
    context,
    bill,
    joinDetails(context.formatter.formatMoney(amount), context.formatter.formatDay(date)),
  );
}

function formatTotal({ formatter }: QueryContext, occurrences: readonly BillOccurrence[]): string {
  return formatter.formatTotals(sumByCurrency(occurrences.map(({ amount }) => amount)));
}

/** The bills that `subject` names. Null stands for every bill. */
async function findNamedBills({ reader }: QueryContext, subject: readonly string[]): Promise<Bill[] | null> {
  return subject.length === 0
    ? null
    : filterBySubject(await reader.listRecords('bill'), subject, ({ name }) => name);
}

function filterByBills<Item extends BillOccurrence>(occurrences: Item[], bills: Bill[] | null): Item[] {
  return bills ? occurrences.filter(({ bill }) => bills.some(({ id }) => id === bill.id)) : occurrences;
}

async function listPaymentsMade(context: QueryContext, range: DateRange): Promise<PaidOccurrence[]> {
  const payments = await context.reader.listRecords('billPayment', {
    from: addMonths(range.from, -PAYMENT_MARGIN_MONTHS),
    to: addMonths(range.to, PAYMENT_MARGIN_MONTHS),
  });
  return attachBills(
    context,
    payments.filter(({ paidOn }) => isInRange(paidOn, range)),
  );
}

async function answerLastPayment(context: QueryContext, bill: Bill): Promise<Answer> {
  const { t, formatter } = context;
  const [last] = await listPaymentHistory(context, { limit: 1, offset: 0 }, bill.id);
  if (!last) return createAnswer(t('ask.paid.never', { name: bill.name }), [citeRecord(context, bill)]);
  const figure = formatter.formatMoney(last.amount);
  const text = t('ask.paid.last', {
    name: bill.name,
    figure,
    day: formatter.formatOnDay(last.payment.paidOn),
  });
  return createAnswer(text, [citeOccurrence(context, last, last.payment.paidOn)], figure);
}

export const paidTopic: QuestionTopic = {
  triggers: [
    createPattern(
      '(?<!be |get )paid|did (?:i|we) (?:last )?pay|spent|spend|spending|cost me',
      'pague|pagamos|pagad[oa]s?|gaste|gastado|gastamos|se me (?:fue|fueron|han? ido)',
    ),
  ],
  vocabulary: createPattern(BILL_WORDS, MONEY_WORDS, 'last time|ultima vez|llevo'),
  direction: 'past',
  async answer(context, { text, period, subject }) {
    const { t, today } = context;
    const bills = await findNamedBills(context, subject);
    // Spending in general is more than the bills that the app knows.
    const isAboutBills = bills !== null || createPattern(BILL_WORDS, 'pa(?:id|y|g\\w+)').test(text);
    const range = period ?? getMonthRange(today);
    if (bills?.length === 0 || !isAboutBills || range.from > today) return null;
    if (!period && bills?.[0]) return bills.length === 1 ? answerLastPayment(context, bills[0]) : null;
    if (!period && createPattern('last|ultima').test(text)) return null;

    const payments = filterByBills(await listPaymentsMade(context, range), bills);
    const periodText = describePeriod(context, range);
    if (payments.length === 0) {
      return createAnswer(
        t('ask.paid.none', { period: periodText }),
        bills?.map((bill) => citeRecord(context, bill)),
      );
    }
    const figure = formatTotal(context, payments);
    return createAnswer(
      t('ask.paid.some', { count: payments.length, figure, period: periodText }),
      payments.map((paid) => citeOccurrence(context, paid, paid.payment.paidOn)),
      figure,
    );
  },
};

/** The total, with how much of it is overdue or falls during a trip. */
async function answerOwedTotal(
  context: QueryContext,
  occurrences: BillOccurrence[],
  periodText: string,
): Promise<Answer> {
  const { t, today } = context;
  if (occurrences.length === 0) return createAnswer(t('ask.owed.none', { period: periodText }));
  const countDueIn = (range: DateRange) =>
    occurrences.filter(({ dueDate }) => isInRange(dueDate, range)).length;
  const trip = (await listUpcomingTrips(context)).find(
    (candidate) => countDueIn(getTripRange(candidate)) > 0,
  );
  const overdueCount = occurrences.filter(({ dueDate }) => dueDate < today).length;
  const figure = formatTotal(context, occurrences);
  const text = joinSentences(
    t('ask.owed.some', { count: occurrences.length, figure, period: periodText }),
    overdueCount > 0 && t('ask.owed.overdue', { count: overdueCount }),
    trip && t('ask.owed.duringTrip', { count: countDueIn(getTripRange(trip)), name: trip.name }),
  );
  const citations = occurrences.map((occurrence) => citeOccurrence(context, occurrence, occurrence.dueDate));
  return createAnswer(text, trip ? [...citations, citeRecord(context, trip)] : citations, figure);
}

async function answerNextDue(context: QueryContext, occurrences: BillOccurrence[]): Promise<Answer> {
  const { t, formatter, today } = context;
  const [first] = occurrences;
  if (!first || occurrences.length > 1)
    return answerOwedTotal(context, occurrences, t('ask.owed.outstanding'));
  const figure = formatter.formatMoney(first.amount);
  const values = { name: first.bill.name, figure, day: formatter.formatOnDay(first.dueDate) };
  const text = t(first.dueDate < today ? 'ask.owed.wasDue' : 'ask.owed.isDue', values);
  return createAnswer(text, [citeOccurrence(context, first, first.dueDate)], figure);
}

async function answerOwed(
  context: QueryContext,
  { text, period, subject }: Question,
): Promise<Answer | null> {
  const { t, today } = context;
  const bills = await findNamedBills(context, subject);
  // "What is due tomorrow?" asks for the whole agenda.
  const isAboutBills =
    bills !== null ||
    createPattern(BILL_WORDS, 'owed?|owing|pay|unpaid|how much|debo|debemos|pagar|cuanto').test(text);
  if (bills?.length === 0 || !isAboutBills) return null;

  if (createPattern(OVERDUE_WORDS).test(text)) {
    if (period) return null;
    const overdue = filterByBills(await listOwedOccurrences(context, { to: addDays(today, -1) }), bills);
    return answerOwedTotal(context, overdue, t('ask.owed.beforeToday'));
  }
  if (!period && bills) {
    const occurrences = await Promise.all(bills.map(({ id }) => listBillOccurrences(context, id)));
    return answerNextDue(context, occurrences.flat());
  }
  if (!period && NEXT_BILL.test(text)) {
    const { occurrences } = await loadBillsOverview(context);
    const nextDate = occurrences.find(({ dueDate }) => dueDate >= today)?.dueDate;
    return nextDate
      ? answerNextDue(
          context,
          occurrences.filter(({ dueDate }) => dueDate === nextDate),
        )
      : null;
  }
  const range = period ?? getMonthRange(today);
  const occurrences = await listOwedOccurrences(context, isInRange(today, range) ? { to: range.to } : range);
  return answerOwedTotal(context, filterByBills(occurrences, bills), describePeriod(context, range));
}

export const owedTopic: QuestionTopic = {
  triggers: [
    createPattern(BILL_WORDS, 'owed?|owing|pay|unpaid|due|be paid', 'debo|debemos|pagar|vencen?|cobran'),
  ],
  vocabulary: createPattern(
    MONEY_WORDS,
    OVERDUE_WORDS,
    '(?:haven t|have not|not)(?: i| been| yet)* paid|needs?|must|should|outstanding|pending|left|coming|upcoming|next|open|remaining',
    'no he pagado|sin pagar|pendientes?|quedan?|faltan?|tocan?|vienen?|llegan?|tendre|proxim[oa]s?|siguiente',
  ),
  direction: 'future',
  answer: async (context, question) =>
    PAST_TENSE.test(question.text) || question.text.includes('am i owed')
      ? null
      : answerOwed(context, question),
};
