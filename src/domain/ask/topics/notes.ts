import { createExcerpt } from '../../search/highlight';
import { loadSearchHits } from '../../search/searchHit';
import { citeRecord, createAnswer, joinSentences, MAX_CITATION_COUNT } from '../answer';
import { createPattern, type QuestionTopic } from '../questionTopic';
import { listSearchTerms } from '../vocabulary';

const QUOTATION_LENGTH = 200;

export const notesTopic: QuestionTopic = {
  triggers: [
    createPattern(
      'notes?|noted|wr(?:ite|ote|itten)|jot(?:ted)?|journal(?:ed)?|saved?|ideas?',
      'notas?|apuntes?|apuntad[oa]s?|anote|anotad[oa]s?|escribi|escrito|guarde|guardado|diario',
    ),
    createPattern('about|on|regarding|for|mentions?|mentioning', 'sobre|acerca|del?|para|mencionan?'),
  ],
  vocabulary: createPattern(
    'down|find|search|say|says|make|made|take|took|ever',
    'busca|buscar|dicen?|pone|puse|tome|tenia|hablan?',
  ),
  hasBroadTriggers: true,
  async answer(context, { subject }) {
    const { t, search, reader } = context;
    const terms = listSearchTerms(subject.join(' '));
    const hits = await loadSearchHits(
      reader,
      await search.findRecordIds(terms, MAX_CITATION_COUNT + 1, ['note', 'journalEntry']),
    );
    const [newest] = hits;
    if (!newest) return null;
    const count = Math.min(hits.length, MAX_CITATION_COUNT);
    const figure = t(hits.length > count ? 'ask.notes.moreThan' : 'ask.counts.notes', { count });
    const quotation = createExcerpt(
      newest.document.body.trim() || newest.document.title,
      terms,
      QUOTATION_LENGTH,
    );
    return createAnswer(
      joinSentences(t('ask.notes.found', { figure }), t('ask.notes.quotation', { count, quotation })),
      hits.slice(0, count).map(({ record }) => citeRecord(context, record)),
      figure,
    );
  },
};
