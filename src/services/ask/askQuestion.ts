import { citeHit, createAnswer, type Answer } from '../../domain/ask/answer';
import { answerBuiltInQuestion, requiresExactAnswer } from '../../domain/ask/builtInQuestions';
import { buildEvidence, hasUnsupportedFigure, takeWithinContextLimit } from '../../domain/ask/evidence';
import { describeNamedRecords } from '../../domain/ask/namedRecord';
import { listSearchTerms } from '../../domain/ask/vocabulary';
import type { QueryContext } from '../../domain/context';
import { Unsupported } from '../../domain/errors';
import { correctTerm } from '../../domain/search/correctTerm';
import { loadSearchHits, type SearchHit } from '../../domain/search/searchHit';
import { applyTimeout } from '../../utils/timeout';
import { ASSISTANT_TIMEOUT_MS, type Assistant } from './assistant';

export const MAX_QUESTION_LENGTH = 300;
const CANDIDATE_COUNT = 20;
const RETRIEVED_RECORD_COUNT = 6;
// A question is full of short, correctly spelled words that no record has, such as "than" and "most".
const MIN_CORRECTED_TERM_LENGTH = 5;

interface Retrieval {
  question: string;
  terms: string[];
  /** The records that the question may name, most relevant first. */
  candidates: SearchHit[];
  /** The leading candidates, which the model reads. */
  hits: SearchHit[];
}

async function retrieveRecords({ search, reader }: QueryContext, question: string): Promise<Retrieval> {
  const termGroups = await Promise.all(
    listSearchTerms(question).map(async (term) =>
      term.length < MIN_CORRECTED_TERM_LENGTH ? [term] : correctTerm(search, term),
    ),
  );
  const terms = termGroups.flat();
  const candidates = await loadSearchHits(reader, await search.findRelatedIds(terms, CANDIDATE_COUNT));
  return { question, terms, candidates, hits: candidates.slice(0, RETRIEVED_RECORD_COUNT) };
}

function citeHits(context: QueryContext, text: string, hits: readonly SearchHit[]): Answer {
  return createAnswer(
    text,
    hits.map((hit) => citeHit(context, hit)),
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
 * records. Without a model, it quotes the record that the question names. Rejects with `TimeoutError` when the model takes too long.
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
  const needsExactFigure = requiresExactAnswer(question);
  async function answerWithoutModel(declineText: string): Promise<Answer> {
    // Beside a request for a figure that was not understood, a record's own amount could pass for the answer.
    const options = { allowsMissingWord: !needsExactFigure };
    const facts = await describeNamedRecords(context, question, retrieval.candidates, options);
    return facts ?? citeHits(context, declineText, retrieval.hits);
  }
  if (needsExactFigure) return answerWithoutModel(t('ask.notUnderstood'));
  if (retrieval.hits.length === 0) return answerWithoutModel(t('ask.noEvidence'));
  try {
    const answer = await requestModelAnswer(context, assistant, retrieval);
    return answer ?? citeHits(context, t('ask.noAnswerInRecords'), retrieval.hits);
  } catch (error) {
    if (error instanceof Unsupported) return answerWithoutModel(t('ask.matchingRecords'));
    throw error;
  }
}
