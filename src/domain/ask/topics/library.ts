import type { QueryContext } from '../../context';
import { citeRecord, createAnswer } from '../answer';
import { describePeriod } from '../period';
import { createPattern, type QuestionTopic } from '../questionTopic';
import { answerWithRecords } from './recordList';

const READ_WORDS = 'read|reading|leer|leido|lei|leyendo|lecturas?';
const WATCH_WORDS = 'watch|watched|watching|seen|visto|vi|viendo';

/** A noun is more specific than a verb, so the nouns come first. */
const FORMAT_RULES: [string, string[]][] = [
  ['books?|libros?', ['book']],
  ['films?|movies?|pelis?|peliculas?', ['film']],
  ['series?|shows', ['series']],
  ['podcasts?', ['podcast']],
  [READ_WORDS, ['book', 'article']],
  [WATCH_WORDS, ['film', 'series']],
];
const FORMAT_WORDS = createPattern(...FORMAT_RULES.map(([words]) => words));

function filterByFormat<Item extends { format: string }>(items: Item[], text: string): Item[] {
  const matches = FORMAT_RULES.filter(([words]) => createPattern(words).test(text));
  const nounMatches = matches.filter(([, formats]) => formats.length === 1);
  const formats = (nounMatches.length > 0 ? nounMatches : matches).flatMap(([, names]) => names);
  return items.filter(({ format }) => formats.includes(format));
}

async function listByStatus({ reader }: QueryContext, status: 'queued' | 'inProgress', text: string) {
  return filterByFormat(await reader.listRecords('libraryItem', { isActive: true, where: { status } }), text);
}

/** "What am I reading?" and "What am I watching?" */
export const startedTitlesTopic: QuestionTopic = {
  triggers: [
    FORMAT_WORDS,
    createPattern(
      '(?:am i|are we)(?= (?:currently )?(?:reading|watching))|in progress|middle|halfway through|started',
      'est(?:oy|amos)(?= (?:leyendo|viendo))|a medias|en curso|empezad[oa]s?',
    ),
  ],
  vocabulary: createPattern('moment|these days', 'ahora mismo'),
  hasBroadTriggers: true,
  answer: async (context, { text, subject }) =>
    subject.length > 0
      ? null
      : answerWithRecords(context, 'startedTitles', await listByStatus(context, 'inProgress', text)),
};

export const queuedTitlesTopic: QuestionTopic = {
  triggers: [
    FORMAT_WORDS,
    createPattern(
      '(?<=reading |read )list|queued?|next|backlog|unread|(?:want|left) to',
      'pendientes?|por (?=leer|ver)|lista|quiero(?= leer)',
    ),
  ],
  vocabulary: createPattern('should', 'quedan?|faltan?'),
  hasBroadTriggers: true,
  answer: async (context, { text, subject }) =>
    subject.length > 0
      ? null
      : answerWithRecords(context, 'queuedTitles', await listByStatus(context, 'queued', text)),
};

const LAST_WORDS = 'last|latest|most recent(?:ly)?|ultim[oa]';

/** "How many books have I finished this year?" and "What was the last film I saw?" */
export const finishedTitlesTopic: QuestionTopic = {
  triggers: [
    createPattern(...FORMAT_RULES.slice(0, 4).map(([words]) => words)),
    createPattern(
      '(?<!to |will i )(?:finish|read|watch|see)|finished|watched|seen|saw',
      'termin(?:e|ado)|acab(?:e|ado)|lei|leidos?|vi|vist[oa]s?',
    ),
  ],
  vocabulary: createPattern(LAST_WORDS, 'reading|watching', 'llevo|leer'),
  direction: 'past',
  hasBroadTriggers: true,
  async answer(context, { text, period, subject }) {
    const { t, formatter, reader, today } = context;
    if (subject.length > 0 || (period ? period.from > today : !createPattern(LAST_WORDS).test(text)))
      return null;
    const filter = { isActive: false, order: 'desc', ...period } as const;
    const items = filterByFormat(await reader.listRecords('libraryItem', filter), text);
    if (period)
      return answerWithRecords(context, 'finishedTitles', items, { period: describePeriod(context, period) });
    const [item] = items;
    if (!item?.finishedOn) return null;
    const sentence = t('ask.lastFinished', {
      title: item.title,
      day: formatter.formatOnDay(item.finishedOn),
    });
    return createAnswer(sentence, [citeRecord(context, item)], item.title);
  },
};
