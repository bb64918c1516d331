import { listOwedOccurrences, type BillOccurrence } from '../../areas/money/billOccurrences';
import { listBillOccurrences, loadBillsOverview } from '../../areas/money/billQueries';
import { getTripRange, listUpcomingTrips } from '../../areas/travel/queries';
import type { QueryContext } from '../../context';
import { addDays, getMonthRange, isInRange, type DateRange } from '../../dates/localDate';
import { citeRecord, createAnswer, joinSentences, type Answer } from '../answer';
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

const OWING_WORDS = 'owed?|owing|pay|unpaid|due|be paid|debo|debemos|pagar|vencen?|cobran';
const OVERDUE_WORDS = 'overdue|late|past due|(?:atrasad|retrasad|vencid)[oa]s?';
const NEXT_BILL = createPattern('next (?:bill|payment)', '(?:proxim[oa]|siguiente) (?:factura|recibo|pago)');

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
  const isOver = period !== null && period.to < today;
  const isStillOwed = createPattern(OWING_WORDS, 'paid|outstanding|pending|pendientes?').test(text);
  if (PAST_TENSE.test(text) || text.includes('am i owed') || (isOver && !isStillOwed)) return null;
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
  triggers: [createPattern(BILL_WORDS, OWING_WORDS)],
  vocabulary: createPattern(
    MONEY_WORDS,
    OVERDUE_WORDS,
    '(?:haven t|have not|not)(?: i| been| yet)* paid|needs?|must|should|outstanding|pending|left|coming|upcoming|next|open|remaining',
    'no he pagado|sin pagar|pendientes?|quedan?|faltan?|tocan?|vienen?|llegan?|tendre|proxim[oa]s?|siguiente',
  ),
  direction: 'future',
  acceptsTripPeriod: true,
  answer: answerOwed,
};

/** "How much is the car insurance?" */
export const billAmountTopic: QuestionTopic = {
  ...owedTopic,
  triggers: [createPattern(COST_WORDS)],
  vocabulary: createPattern(MONEY_WORDS),
  hasBroadTriggers: true,
  answer: async (context, question) => (question.subject.length > 0 ? answerOwed(context, question) : null),
};
