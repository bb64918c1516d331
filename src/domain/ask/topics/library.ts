import { citeRecord, createAnswer, createListAnswer } from '../answer';
import { createPattern, type QuestionTopic } from '../questionTopic';

const READ_FORMATS: readonly string[] = ['book', 'article'];
const WATCHED_FORMATS: readonly string[] = ['film', 'series'];

/** "What am I reading?" and "What am I watching?" */
export const libraryTopic: QuestionTopic = {
  triggers: [createPattern('am i (?:currently )?(?:reading|watching)', 'estoy (?:leyendo|viendo)')],
  vocabulary: createPattern('books?|series', 'libros?|serie|ahora mismo'),
  hasBroadTriggers: true,
  async answer(context, { text, subject }) {
    const { t, reader } = context;
    if (subject.length > 0) return null;
    const formats = createPattern('reading|leyendo').test(text) ? READ_FORMATS : WATCHED_FORMATS;
    const startedItems = await reader.listRecords('libraryItem', {
      isActive: true,
      where: { status: 'inProgress' },
    });
    const items = startedItems.filter(({ format }) => formats.includes(format));
    if (items.length === 0) return createAnswer(t('ask.library.none'));
    const figure = t('library.titleCount', { count: items.length });
    return createListAnswer(
      t('ask.library.some', { figure }),
      items,
      (item) => citeRecord(context, item),
      figure,
    );
  },
};
