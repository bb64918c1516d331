import { attachBills, type Bill, type PaidOccurrence } from '../../areas/money/billOccurrences';
import { listBillOccurrences, listPaymentHistory } from '../../areas/money/billQueries';
import type { QueryContext } from '../../context';
import { addMonths, getMonthRange, isInRange, type DateRange } from '../../dates/localDate';
import { citeRecord, createAnswer, createListAnswer, joinSentences, type Answer } from '../answer';
import { describePeriod } from '../period';
import { createPattern, PAST_TENSE, type Question, type QuestionTopic } from '../questionTopic';
import {
  BILL_WORDS,
  citeOccurrence,
  COST_WORDS,
  filterByBills,
  findNamedBills,
  formatTotal,
  MONEY_WORDS,
} from './bills';

// Payments are indexed by due date, so those made in a period are looked for this far around it.
const PAYMENT_MARGIN_MONTHS = 12;

const LAST_BILL = createPattern(
  '(?:last|latest|ultim[oa])(?! (?:week|month|year|semana|mes|ano))(?=.* (?:bill|payment|factura|recibo|pago)\\b)',
);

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
  // Alone, last year's payment would read as "yes" to "Is the insurance paid?"
  const [unpaid] = await listBillOccurrences(context, bill.id);
  const reminder =
    unpaid &&
    t('ask.paid.unpaid', {
      amount: formatter.formatMoney(unpaid.amount),
      day: formatter.formatOnDay(unpaid.dueDate),
    });
  return createAnswer(
    joinSentences(text, reminder),
    [citeOccurrence(context, last, last.payment.paidOn)],
    figure,
  );
}

async function answerPaid(
  context: QueryContext,
  { text, period, subject }: Question,
): Promise<Answer | null> {
  const { t, today } = context;
  const bills = await findNamedBills(context, subject);
  // Spending in general is more than the bills that the app knows.
  const isAboutBills =
    bills !== null || createPattern(BILL_WORDS, 'paid|pay|pague|pagamos|pagad[oa]s?').test(text);
  const range = period ?? getMonthRange(today);
  if (bills?.length === 0 || !isAboutBills || range.from > today) return null;
  if (period && LAST_BILL.test(text)) return null;
  if (!period && bills?.[0]) return bills.length === 1 ? answerLastPayment(context, bills[0]) : null;
  if (!period && createPattern('last|latest|ultim[oa]').test(text)) return null;

  const payments = filterByBills(await listPaymentsMade(context, range), bills);
  const periodText = describePeriod(context, range);
  if (payments.length === 0) {
    return createAnswer(
      t('ask.paid.none', { period: periodText }),
      bills?.map((bill) => citeRecord(context, bill)),
    );
  }
  const figure = formatTotal(context, payments);
  return createListAnswer(
    t('ask.paid.some', { count: payments.length, figure, period: periodText }),
    payments,
    (paid) => citeOccurrence(context, paid, paid.payment.paidOn),
    figure,
  );
}

export const paidTopic: QuestionTopic = {
  triggers: [
    createPattern(
      '(?<!be |get |got )paid|did (?:i|we) (?:last )?pay|spent|spend|spending',
      '(?<!han? )pagad[oa]s?|pague|pagamos|gaste|gastado|gastamos|se me (?:fue|fueron|han? ido)',
    ),
  ],
  vocabulary: createPattern(BILL_WORDS, MONEY_WORDS, 'last time|ultima vez|llevo', LAST_BILL.source),
  direction: 'past',
  answer: answerPaid,
};

/** In a comparison, naming the bills is enough. */
export const billComparisonTopic: QuestionTopic = {
  ...paidTopic,
  triggers: [],
  vocabulary: createPattern(
    ...[paidTopic.vocabulary, ...paidTopic.triggers].map(({ source }) => source),
    COST_WORDS,
  ),
};

/** "What did the electricity come to in April?" names no verb of paying, only a time that is over. */
export const pastCostTopic: QuestionTopic = {
  ...paidTopic,
  triggers: [createPattern(BILL_WORDS, COST_WORDS)],
  hasBroadTriggers: true,
  async answer(context, question) {
    const { text, period } = question;
    const isPast = PAST_TENSE.test(text) || (period !== null && period.to < context.today);
    return isPast ? answerPaid(context, question) : null;
  },
};
