import { describeStreak, listDueRoutines, loadRoutineHistory } from '../../areas/routines/queries';
import type { QueryContext } from '../../context';
import type { DateRange } from '../../dates/localDate';
import { citeRecord, createAnswer, type Answer, type Citation } from '../answer';
import { describePeriod } from '../period';
import { createPattern, PAST_TENSE, type QuestionTopic } from '../questionTopic';
import { findBySubject } from '../subject';
import { answerWithRecords } from './recordList';

const LONGEST_WORDS = 'longest|best|record|mejor|mas larga|maxima';

export const streakTopic: QuestionTopic = {
  triggers: [createPattern('streaks?|in a row|consecutive|straight', 'rachas?|seguid[oa]s|consecutiv[oa]s')],
  vocabulary: createPattern(
    LONGEST_WORDS,
    'current|long|days?|weeks?|times|routines?|habits?|done|doing|kept|ever',
    'actual|dias?|semanas?|veces|rutinas?|habitos?|llevo|haciendo|hecho|tal|sido',
  ),
  async answer(context, { text, subject }) {
    const { t, reader } = context;
    const routines = findBySubject(await reader.listRecords('routine'), subject, ({ title }) => title);
    if (routines.length === 0) return subject.length > 0 ? null : createAnswer(t('ask.streak.noRoutines'));
    const type = createPattern(LONGEST_WORDS).test(text) ? 'longest' : 'current';
    const histories = await Promise.all(routines.map((routine) => loadRoutineHistory(context, routine)));
    const citations = histories
      .sort((left, right) => right.streaks[type] - left.streaks[type])
      .map(({ routine, streaks }) =>
        citeRecord(context, routine, describeStreak(context, routine, streaks[type])),
      );
    const [first] = citations;
    if (!first || citations.length > 1) return createAnswer(t(`ask.streak.all.${type}`), citations);
    return createAnswer(
      t(`ask.streak.${type}`, { title: first.title, figure: first.subtitle }),
      citations,
      first.subtitle,
    );
  },
};

export const openRoutinesTopic: QuestionTopic = {
  triggers: [createPattern('routines|habits', 'rutinas|habitos')],
  vocabulary: createPattern(
    'left|remaining|due|need|today',
    'quedan?|faltan?|tocan?|pendientes|por|hacer|hoy',
  ),
  hasBroadTriggers: true,
  async answer(context, { text, subject }) {
    if (subject.length > 0 || PAST_TENSE.test(text)) return null;
    const dueRoutines = await listDueRoutines(context, context.today);
    const routines = dueRoutines.filter(({ isDone }) => !isDone).map(({ routine }) => routine);
    return answerWithRecords(context, 'openRoutines', routines);
  },
};

/** Says that the routine or medication of `citation` was logged `count` times in `range`. */
export function answerLogCount(
  context: QueryContext,
  citation: Citation,
  count: number,
  range: DateRange,
): Answer {
  const { t } = context;
  const values = { title: citation.title, period: describePeriod(context, range) };
  if (count === 0) return createAnswer(t('ask.routineLog.none', values), [citation]);
  const figure = t('ask.counts.times', { count });
  return createAnswer(t('ask.routineLog.some', { ...values, figure }), [citation], figure);
}

const COUNT_WORDS = 'how many (?:times|days)|how often|cuantas veces|cuantos dias';

/** Anchored to the start, because "how far did I run?" asks for something that a log does not hold. */
export const routineLogTopic: QuestionTopic = {
  triggers: [
    createPattern(
      COUNT_WORDS,
      '^(?:when )?(?:did|have) i|^when was',
      '^(?:ya )?he|^cuando(?=.* (?:ultima vez|sali|fui|hice))',
    ),
  ],
  vocabulary: createPattern(
    'last|time|done|gone|went|routine',
    'ultima vez|salido|sali|ido|fui|hecho|hice|rutina',
  ),
  direction: 'past',
  hasBroadTriggers: true,
  async answer(context, { text, period, subject }) {
    const { t, formatter, reader, today } = context;
    if (subject.length === 0 || (period && period.from > today)) return null;
    const [routine, ...others] = findBySubject(
      await reader.listRecords('routine'),
      subject,
      ({ title }) => title,
    );
    if (!routine || others.length > 0) return null;
    const { id: parentId, title } = routine;
    const citations = [citeRecord(context, routine)];
    if (period) {
      const count = await reader.countRecords('routineLog', { parentId, ...period });
      return answerLogCount(context, citeRecord(context, routine), count, period);
    }
    if (createPattern(COUNT_WORDS).test(text)) return null;
    const [date] = await reader.listDates('routineLog', { parentId, order: 'desc', limit: 1 });
    if (!date) return createAnswer(t('ask.routineLog.never', { title }), citations);
    const figure = formatter.formatCalendarDate(date);
    const distance = formatter.formatDayDistance(date);
    return createAnswer(t('ask.routineLog.last', { title, figure, distance }), citations, figure);
  },
};
