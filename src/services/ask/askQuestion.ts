import { citeRecord, createAnswer, type Answer } from '../../domain/ask/answer';
import { answerBuiltInQuestion, requiresExactAnswer } from '../../domain/ask/builtInQuestions';
import { buildEvidence, hasUnsupportedFigure, takeWithinContextLimit } from '../../domain/ask/evidence';
import { listSearchTerms } from '../../domain/ask/vocabulary';
import type { QueryContext } from '../../domain/context';
import { Unsupported } from '../../domain/errors';
import { correctTerm } from '../../domain/search/correctTerm';
import { loadSearchHits, type SearchHit } from '../../domain/search/searchHit';
import { applyTimeout } from '../../utils/timeout';
import { ASSISTANT_TIMEOUT_MS, type Assistant } from './assistant';

export const MAX_QUESTION_LENGTH = 300;
const RETRIEVED_RECORD_COUNT = 6;
// A question is full of short, correctly spelled words that no record has, such as "than" and "most".
const MIN_CORRECTED_TERM_LENGTH = 5;

interface Retrieval {
  question: string;
  terms: string[];
  hits: SearchHit[];
}

async function retrieveRecords({ search, reader }: QueryContext, question: string): Promise<Retrieval> {
  const termGroups = await Promise.all(
    listSearchTerms(question).map(async (term) =>
      term.length < MIN_CORRECTED_TERM_LENGTH ? [term] : correctTerm(search, term),
    ),
  );
  const terms = termGroups.flat();
  const hits = await loadSearchHits(reader, await search.findRelatedIds(terms, RETRIEVED_RECORD_COUNT));
  return { question, terms, hits };
}

function citeHits(context: QueryContext, text: string, hits: readonly SearchHit[]): Answer {
  return createAnswer(
    text,
    hits.map(({ record }) => citeRecord(context, record)),
  );
}

/** Null unless the reply cites a supplied record and takes every figure from the records that it cites. */
async function requestModelAnswer(
  context: QueryContext,
  assistant: Assistant,
  { question, terms, hits }: Retrieval,
): Promise<Answer | null> {
  const evidence = takeWithinContextLimit(buildEvidence(context, hits, terms), question);
  const { text, citedNumbers } = await applyTimeout(
    assistant.answerQuestion({
      question,
      evidence,
      today: context.today,
      language: context.settings.language,
    }),
    ASSISTANT_TIMEOUT_MS,
  );
  const citedEvidence = evidence.filter(({ number }) => citedNumbers.includes(number));
  const sources = [question, ...citedEvidence.flatMap((item) => [item.title, item.text])];
  if (text === '' || citedEvidence.length === 0 || hasUnsupportedFigure(text, sources)) return null;
  return citeHits(
    context,
    text,
    citedEvidence.flatMap(({ number }) => hits[number - 1] ?? []),
  );
}

/**
 * Answers by code when the question is a built-in one, and otherwise by the model from retrieved
 * records. Rejects with `TimeoutError` when the model takes too long.
 */
export async function askQuestion(
  context: QueryContext,
  assistant: Assistant,
  question: string,
): Promise<Answer> {
  const { t } = context;
  if (question.length > MAX_QUESTION_LENGTH)
    return createAnswer(t('ask.tooLong', { maximum: MAX_QUESTION_LENGTH }));
  const builtInAnswer = await answerBuiltInQuestion(context, question);
  if (builtInAnswer) return builtInAnswer;

  const retrieval = await retrieveRecords(context, question);
  if (requiresExactAnswer(question)) return citeHits(context, t('ask.notUnderstood'), retrieval.hits);
  if (retrieval.hits.length === 0) return createAnswer(t('ask.noEvidence'));
  try {
    const answer = await requestModelAnswer(context, assistant, retrieval);
    return answer ?? citeHits(context, t('ask.noAnswerInRecords'), retrieval.hits);
  } catch (error) {
    if (error instanceof Unsupported) return citeHits(context, t('ask.matchingRecords'), retrieval.hits);
    throw error;
  }
}
