import type { DateDirection } from '../capture/dates/resolveParts';
import type { QueryContext } from '../context';
import type { DateRange } from '../dates/localDate';
import type { Answer } from './answer';

export interface Question {
  /** The whole question as lower-case words without accents or punctuation: "what s on today". */
  text: string;
  period: DateRange | null;
  /** The words that the topic's patterns, the period and the stop words do not explain. */
  subject: string[];
}

/** One kind of built-in question. Its patterns match `Question.text` in both languages. */
export interface QuestionTopic {
  /** The topic applies when all of these match. */
  triggers: RegExp[];
  /** Other words that may appear without changing the question. */
  vocabulary: RegExp;
  /** Absent when the topic takes no period, so that "April" can be a name. */
  direction?: DateDirection;
  /** Set when a trip may name the period, as in "while I'm in Lisbon". */
  acceptsTripPeriod?: boolean;
  /** Set when the triggers also occur in questions that the model may answer. */
  hasBroadTriggers?: boolean;
  /** Null unless every word of `subject` is accounted for, usually as the name of a record. */
  answer(context: QueryContext, question: Question): Promise<Answer | null>;
}

/** Matches any of `alternatives` as whole words. Each is a regular expression source, usually one per language. */
export function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`);
}

/** A topic about what is still to come does not answer a question in the past tense. */
export const PAST_TENSE = createPattern(
  'did|was|were|had',
  'fue|fueron|era|eran|tuve|tenia|hubo|habia|costo|costado',
);
