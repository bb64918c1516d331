import { getExcerpt } from '../../areas/journal/schema';
import { citeRecord, createAnswer, createListAnswer, joinSentences } from '../answer';
import { describePeriod } from '../period';
import { createPattern, type QuestionTopic } from '../questionTopic';

/** "What did I write in my journal on 30 May?" */
export const journalTopic: QuestionTopic = {
  triggers: [createPattern('journal(?:ed)?|diary', 'diario')],
  vocabulary: createPattern('wr(?:ite|ote|itten)|entry|entries|says?', 'escribi|escrito|puse|entradas?|dice'),
  direction: 'past',
  hasBroadTriggers: true,
  async answer(context, { period, subject }) {
    const { t, reader } = context;
    if (!period || subject.length > 0) return null;
    const entries = await reader.listRecords('journalEntry', { ...period, order: 'desc' });
    const periodText = describePeriod(context, period);
    const [newest] = entries;
    if (!newest) return createAnswer(t('ask.journal.none', { period: periodText }));
    const count = entries.length;
    const figure = t('ask.counts.entries', { count });
    return createListAnswer(
      joinSentences(
        t('ask.journal.some', { figure, period: periodText }),
        t('ask.notes.quotation', { count, quotation: getExcerpt(newest.body || newest.title) }),
      ),
      entries,
      (entry) => citeRecord(context, entry),
      figure,
    );
  },
};
