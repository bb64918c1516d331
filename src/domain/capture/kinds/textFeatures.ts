import { normalizeText } from '../../../utils/text';
import { MONTHS, WEEKDAYS } from '../dates/vocabulary';
import { splitQuote } from '../splitQuote';
import { GIVEN_NAMES } from './givenNames';
import {
  ABSTRACT_NOUN,
  ENGLISH_ACTION,
  EVERYDAY_NOUN,
  FILLER_WORDS,
  INVENTION,
  RELATION,
  SENTENCE_OPENER,
  SPANISH_INFINITIVE,
} from './lexicon';

/** The cues are at the two ends of a text, so the middle of a long one is skipped. */
const END_LENGTH = 200;

const OPENING_ACTION = new RegExp(
  `^${FILLER_WORDS}(?:por favor )?(?:${ENGLISH_ACTION}\\b(?! (?:is|was|are|were|has|of|(?!(?:if|what|who) )\\S+ (?:was|were))\\b| (?:size|colou?r|code|number)\\b| (?:in|at|from) the .* (?:is|was) )|` +
    `${SPANISH_INFINITIVE}\\b(?! (?:no )?(?:es|era|is|was|on|for|the|of|in|to|with|and|that)\\b))`,
);
const OPENING_FUNCTION_WORD = new RegExp(`^[¿¡]?${SENTENCE_OPENER}\\b`);
const STATEMENT_VERB =
  /\b(?:is|are|was|were|has|had|isn't|wasn't|es|son|era|fue|fueron|estan?|estaba|tienen?|hay|queda(?:n|ron)?)\b/;
const PAST_VERB =
  /[a-z]{2}(?:ó|é|í|aron|ieron)(?![a-zñ])|\b(?:[a-z]{2,}[^e\s]ed|went|came|did|got|paid|left|took|felt|saw|said|told|found|slept|spent|bought|ran|ate|drank|swam|drove|flew|made|gave|lost|won|broke|forgot|heard|sold|woke|(?:se|le|nos) [a-z]{3,}o|me [a-z]{2,}io|dijo|hizo|dio|tuve|fui|(?:he|ha|hemos|han) (?!quedado)(?:[a-z]+[aií]do|hecho|visto|puesto|dicho|vuelto))\b/i;
const ABSTRACT_WORD = new RegExp(`\\b${ABSTRACT_NOUN}\\b`);
const EVERYDAY_WORD = new RegExp(`\\b${EVERYDAY_NOUN}\\b`);
const INVENTION_WORD = new RegExp(`\\b${INVENTION}\\b`);
const RELATION_WORD = new RegExp(`\\b${RELATION}s?\\b`);
/** It says when without naming a day, so the date parser finds nothing in it. */
const COMING_PERIOD =
  /\b(?:(?:next|this) (?:week|month)|(?:semana|mes) que viene|proxim[oa] (?:semana|mes)|est[ae] (?:semana|mes))\b/;
const LATER_CAPITALIZED_WORD = /(?<=[a-záéíóúñ,:] )[A-ZÁÉÍÓÚÑ][a-záéíóúñ]+/g;
const WORD_AFTER_COPULA = /\b(?:is|are|es|son) ([a-z]+)(?:$|[,.]| and | y | [a-z]+$)/;

/** Whether a capitalized `word` can be a name, as opposed to a month or a weekday. */
function isProperNoun(word: string): boolean {
  const plainWord = normalizeText(word);
  return word !== '' && !MONTHS.has(plainWord) && !WEEKDAYS.has(plainWord);
}

export type TextFeatures = ReturnType<typeof extractFeatures>;

/** The grammatical facts about a text that the cues of several kinds share. */
export function extractFeatures(text: string, hasDate: boolean) {
  const line = text.trim().replace(/\s+/g, ' ').replace(/’/g, "'");
  const original =
    line.length > 2 * END_LENGTH ? `${line.slice(0, END_LENGTH)} ${line.slice(-END_LENGTH)}` : line;
  const plain = normalizeText(original);
  const words = plain.match(/[a-z]+/g) ?? [];
  const wordCount = line.split(' ').length;
  const hasDigit = /\d/.test(plain);
  const opensWithCapital = /^[¿¡]?[A-ZÁÉÍÓÚÑ]/.test(original);
  const opensWithFunctionWord = OPENING_FUNCTION_WORD.test(plain);
  const opensWithGivenName = !opensWithFunctionWord && GIVEN_NAMES.has(words[0] ?? '');
  const opensWithAction = !opensWithGivenName && OPENING_ACTION.test(plain);
  const hasVerb = STATEMENT_VERB.test(plain) || PAST_VERB.test(original);
  const quote = splitQuote(original);
  return {
    /** As typed, for capitals and punctuation. */
    original,
    /** Lower-case, without diacritics. */
    plain,
    wordCount,
    hasDate: hasDate || COMING_PERIOD.test(plain),
    hasDigit,
    opensWithAction,
    opensWithFunctionWord,
    opensWithGivenName,
    mayOpenWithName: opensWithCapital && !opensWithFunctionWord && !opensWithAction,
    hasLaterName:
      (original.match(LATER_CAPITALIZED_WORD) ?? []).some(isProperNoun) ||
      words.slice(1).some((word) => GIVEN_NAMES.has(word)),
    /** "The mechanic is Gustavo". */
    identifiesSomeone: GIVEN_NAMES.has(WORD_AFTER_COPULA.exec(plain)?.[1] ?? ''),
    hasStatementVerb: STATEMENT_VERB.test(plain),
    hasPastVerb: PAST_VERB.test(original),
    opensInPast: PAST_VERB.test(original.split(' ', 3).join(' ')),
    /** A noun phrase with no verb of its own. */
    isFragment:
      !hasVerb &&
      !hasDigit &&
      !opensWithAction &&
      (!opensWithFunctionWord || /^(?:new|nuev[oa]) /.test(plain)),
    /** A whole, punctuated sentence with no figures. */
    isProse: opensWithCapital && /[.!?]$/.test(original) && !hasDigit && wordCount >= 4,
    /** Three words or more, and who said them. */
    hasAttribution: isProperNoun(quote.author) && quote.words.split(' ').length >= 3,
    hasAbstractNoun: ABSTRACT_WORD.test(plain),
    hasEverydayNoun: EVERYDAY_WORD.test(plain),
    hasInvention: INVENTION_WORD.test(plain),
    hasRelation: RELATION_WORD.test(plain),
  };
}
