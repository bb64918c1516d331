import { describeStreak, loadRoutineHistory } from '../../areas/routines/queries';
import { citeRecord, createAnswer } from '../answer';
import { createPattern, type QuestionTopic } from '../questionTopic';
import { findBySubject } from '../subject';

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
