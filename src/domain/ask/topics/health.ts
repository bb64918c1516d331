import { sumBy } from '../../../utils/collections';
import type { QueryContext } from '../../context';
import { addDays, countDaysBetween, type DateRange } from '../../dates/localDate';
import { citeArea, createAnswer, type Answer } from '../answer';
import { describePeriod } from '../period';
import { createPattern, type Question, type QuestionTopic } from '../questionTopic';

const MAX_DAY_COUNT = 366;
const AVERAGE_DAY_COUNT = 7;
const AVERAGE_WORDS =
  'average|averaged|averaging|daily|(?:per|a|each) (?:day|night)|media|medio|promedio|diari[oa]s|(?:al|por|cada) (?:dia|noche)';
const COMMON_WORDS = 'during|over|today|llevo|durante';

/** Null when the question is about days that are yet to come, or about too many. */
function getAskedRange({ today }: QueryContext, { text, period }: Question): DateRange | null {
  if (!period)
    return {
      from: createPattern(AVERAGE_WORDS).test(text) ? addDays(today, 1 - AVERAGE_DAY_COUNT) : today,
      to: today,
    };
  if (period.from > today || countDaysBetween(period.from, period.to) >= MAX_DAY_COUNT) return null;
  return { from: period.from, to: period.to < today ? period.to : today };
}

async function answerMeasurement(
  context: QueryContext,
  question: Question,
  metric: 'sleep' | 'steps',
): Promise<Answer | null> {
  const { t, formatter, sources, today } = context;
  const range = getAskedRange(context, question);
  if (!range || question.subject.length > 0) return null;
  const days = await sources.health.listDays(range);
  const values = days.flatMap((day) => (metric === 'sleep' ? day.sleepMinutes : day.stepCount) ?? []);
  const period = describePeriod(context, range);
  const citations = [citeArea(context, 'health', formatter.formatDateRange(range))];
  if (values.length === 0) return createAnswer(t(`ask.${metric}.none`, { period }), citations);

  const formatValue = metric === 'sleep' ? formatter.formatMinutes : formatter.formatNumber;
  const sum = sumBy(values, (value) => value);
  const total = formatValue(sum);
  if (range.from === range.to) {
    const day = range.to === today ? 'today' : 'day';
    return createAnswer(t(`ask.${metric}.${day}`, { figure: total, period }), citations, total);
  }
  const average = formatValue(sum / values.length);
  const isAverageAsked =
    metric === 'sleep' ? !question.text.includes('total') : createPattern(AVERAGE_WORDS).test(question.text);
  return createAnswer(
    t(`ask.${metric}.range`, { count: values.length, total, average, period }),
    citations,
    isAverageAsked ? average : total,
  );
}

export const sleepTopic: QuestionTopic = {
  triggers: [createPattern('sleep|slept|sleeping', 'dormi|dormido|duermo|durmiendo|sueno')],
  vocabulary: createPattern(
    AVERAGE_WORDS,
    COMMON_WORDS,
    'hours?|long|well|enough|time|getting|night',
    'horas?|tiempo|bien|tal|suficiente|tuve|tenido|noche',
  ),
  direction: 'past',
  answer(context, question) {
    // Sleep is dated by the day on which it ends.
    const isLastNight = createPattern('last night|anoche|esta noche').test(question.text);
    if (createPattern('when|what time|cuando|que hora').test(question.text)) return Promise.resolve(null);
    return answerMeasurement(
      context,
      isLastNight ? { ...question, period: { from: context.today, to: context.today } } : question,
      'sleep',
    );
  },
};

export const stepsTopic: QuestionTopic = {
  triggers: [createPattern('steps|step count|walk|walked', 'pasos|andado|anduve|caminado|camine')],
  vocabulary: createPattern(
    AVERAGE_WORDS,
    COMMON_WORDS,
    'take|taken|took|done|number|count|logged',
    'di|dado|doy|hice|hecho|hago|numero',
  ),
  direction: 'past',
  answer: (context, question) => answerMeasurement(context, question, 'steps'),
};
