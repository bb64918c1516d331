import type { AgendaItem, AgendaKind } from '../../agenda/agendaItem';
import { loadAgenda } from '../../agenda/listAgenda';
import type { AreaKey } from '../../areas/areaKeys';
import { countDaysBetween, getLaterDate, isInRange } from '../../dates/localDate';
import { getHorizonRange } from '../../dates/horizon';
import type { QueryContext } from '../../context';
import { createPattern, PAST_TENSE, type Question, type QuestionTopic } from '../questionTopic';
import { citeAgendaItem, createAnswer, createListAnswer, joinSentences, type Answer } from '../answer';
import { describePeriod } from '../period';

export const MAX_DAY_COUNT = 366;

const TASK_WORDS = 'tasks?|to ?dos|reminders?|tareas?|recordatorios?';
export const EVENT_WORDS = 'events?|meetings?|appointments?|eventos?|reunion(?:es)?|citas?';
const TASK_KINDS: readonly AgendaKind[] = ['task', 'reminder'];
export const EVENT_KINDS: readonly AgendaKind[] = ['event', 'appointment'];

export function describeFailedAreas({ t, formatter }: QueryContext, failedAreas: readonly AreaKey[]): string {
  if (failedAreas.length === 0) return '';
  return t('agenda.areasMissing', {
    areas: formatter.formatList(failedAreas.map((area) => t(`areas.${area}`))),
  });
}

/** Narrows `items` to the kinds that the question names, and names them for the answer. */
function selectItems(items: readonly AgendaItem[], text: string) {
  const hasTasks = createPattern(TASK_WORDS).test(text);
  const hasEvents = createPattern(EVENT_WORDS).test(text);
  if (hasTasks === hasEvents) return { noun: 'items', items } as const;
  const kinds = hasTasks ? TASK_KINDS : EVENT_KINDS;
  return {
    noun: hasTasks ? 'tasks' : 'events',
    items: items.filter(({ kind }) => kinds.includes(kind)),
  } as const;
}

export const overdueTopic: QuestionTopic = {
  triggers: [
    createPattern(
      'overdue|past (?:due|(?:its|the|their) (?:deadlines?|due dates?))|late|behind|missed|miss',
      '(?:atrasad|retrasad|vencid)[oa]s?|con retraso|fuera de plazo|se me han? pasado',
    ),
  ],
  vocabulary: createPattern(
    TASK_WORDS,
    'items?|deadlines?|forgot(?:ten)?|running|fallen|falling|today',
    'pendientes?|llevo|hoy|plazos?',
  ),
  hasBroadTriggers: true,
  async answer(context, { text, subject }) {
    if (subject.length > 0) return null;
    const { t } = context;
    const agenda = await loadAgenda(context, getHorizonRange('today', context.today));
    const { noun, items } = selectItems(
      agenda.items.filter(({ isOverdue }) => isOverdue),
      text,
    );
    const warning = describeFailedAreas(context, agenda.failedAreas);
    if (items.length === 0) return createAnswer(joinSentences(t(`ask.overdue.none.${noun}`), warning));
    const figure = t(`ask.counts.${noun}`, { count: items.length });
    return createListAnswer(
      joinSentences(t('ask.overdue.some', { figure }), warning),
      items,
      (item) => citeAgendaItem(context, item),
      figure,
    );
  },
};

const AGENDA_WORDS = 'agenda|schedule|calendar|plans?|planned|day|coming up|upcoming|calendario|planes|dia';

function getDefaultRange({ today }: QueryContext, text: string) {
  if (createPattern('coming up|upcoming|proxim[oa]s').test(text)) return getHorizonRange('week', today);
  return createPattern(AGENDA_WORDS).test(text) ? getHorizonRange('today', today) : null;
}

async function answerAgenda(
  context: QueryContext,
  { text, period, subject }: Question,
): Promise<Answer | null> {
  const { t, today } = context;
  const askedRange = period ?? getDefaultRange(context, text);
  if (subject.length > 0 || !askedRange || countDaysBetween(askedRange.from, askedRange.to) >= MAX_DAY_COUNT)
    return null;
  // The days of "this week" that have passed are left out.
  const range =
    askedRange.to < today ? askedRange : { ...askedRange, from: getLaterDate(askedRange.from, today) };
  const agenda = await loadAgenda(context, range);
  const { noun, items } = selectItems(
    agenda.items.filter(({ date }) => isInRange(date, range)),
    text,
  );
  const periodText = describePeriod(context, range);
  const warning = describeFailedAreas(context, agenda.failedAreas);
  if (items.length === 0)
    return createAnswer(joinSentences(t(`ask.agenda.none.${noun}`, { period: periodText }), warning));
  const figure = t(`ask.counts.${noun}`, { count: items.length });
  return createListAnswer(
    joinSentences(
      t(range.to < today ? 'ask.agenda.past' : 'ask.agenda.some', { figure, period: periodText }),
      warning,
    ),
    items,
    (item) => citeAgendaItem(context, item),
    figure,
  );
}

export const agendaTopic: QuestionTopic = {
  triggers: [],
  vocabulary: createPattern(
    AGENDA_WORDS,
    TASK_WORDS,
    EVENT_WORDS,
    'due|happening|happens|scheduled|booked|lined|coming|busy|free|need|needs|doing|done(?= today| tomorrow|$)|should|must|items?|left|plate|ahead|over|during|shaping',
    'morning|afternoon|evening|overview|summary|summari[sz]e|rundown|store',
    'hacer|toca|espera|pasa|queda|quedan|viene|vence|vencen|debo|libre|pinta|presenta|tal|pendientes?|proxim[oa]s|resumen|resume|durante',
    '(?:previst|planead|programad|agendad|ocupad|liad|apuntad)[oa]s?|por la (?:manana|tarde|noche)',
  ),
  direction: 'future',
  acceptsTripPeriod: true,
  hasBroadTriggers: true,
  answer: async (context, question) =>
    PAST_TENSE.test(question.text) ? null : answerAgenda(context, question),
};

/** The agenda drops what is done, so only events can be counted in the past. */
export const pastAgendaTopic: QuestionTopic = {
  ...agendaTopic,
  triggers: [PAST_TENSE, createPattern(EVENT_WORDS, 'calendar|calendario|agenda')],
  direction: 'past',
  acceptsTripPeriod: false,
  async answer(context, question) {
    const isOver = question.period !== null && question.period.to < context.today;
    return isOver ? answerAgenda(context, { ...question, text: 'events' }) : null;
  },
};
