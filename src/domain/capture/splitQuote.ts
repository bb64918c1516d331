import { capitalizeText, normalizeText } from '../../utils/text';
import { ENGLISH_ACTION, QUOTED_AUTHOR, SENTENCE_OPENER } from './kinds/lexicon';

export interface QuoteParts {
  /** Without enclosing quotation marks. */
  words: string;
  /** Empty when the text names no source. */
  author: string;
}

const NAME_WORD = "[A-ZÀ-Þ][A-Za-zÀ-ž.'’-]{0,24}";
const NAME = `${NAME_WORD}(?: (?:${NAME_WORD}|de|la|del|von|van|der|da|y|the|of|proverb)){0,5}`;
const UNNAMED_SOURCE =
  '(?:[Pp]roverb(?:io)?|[Rr]efr[aá]n|[Dd]icho|anonymous|an[oó]nimo|unknown|m[yi])(?: [a-zà-ž]{1,20})?';
/** It may go on to name a work. */
const SOURCE = `(?:${NAME}|${UNNAMED_SOURCE})(?:, [^\\n]{1,50})?`;
const SPEAKER = '[^\\s,:]{1,20}(?: [^\\s,:]{1,20}){0,2}?';
const DASH = '(?:-{1,2}|[–—―~])';
const ENCLOSED_WORDS = '["“«‘\'][^]+["”»’\']';

/** A capitalized word can also open another sentence: "Pick up the keys. Ask Maria". */
const SENTENCE_START = new RegExp(`^(?:${SENTENCE_OPENER}|${ENGLISH_ACTION})(?: |$)`);

/** Each captures `words` and `author`, or `lastPhrase` for an author that no dash or bracket marks. */
const ATTRIBUTION_PATTERNS = [
  `(?<words>${ENCLOSED_WORDS})[.,]?\\s?(?:${DASH}|by|said|dijo) ?(?<author>[^\\n"“”«»]{2,60})`,
  `(?<words>[^]+?)(?:\\s${DASH}|[–—―]) ?(?<author>${SOURCE})`,
  `(?<words>[^]+?)\\s${DASH} ?(?<author>(?:[a-zà-ž]+ )?${QUOTED_AUTHOR})`,
  `(?<words>[^]+) \\((?<author>${SOURCE})\\)\\.?`,
  `(?<words>${ENCLOSED_WORDS}|[^]+?[a-zà-ž]{2}[.!?]|[^]+(?=\\n))[.,]?\\s(?<lastPhrase>${NAME})(?<![.])`,
  `(?<author>${NAME}): (?<words>${ENCLOSED_WORDS}\\.?)`,
  `(?:[Aa]s )?(?<author>${SPEAKER}) (?:(?:always|once) (?:said|says)|used to say|said(?=[,:])|says(?=[,:])|siempre (?:dice|dec[ií]a))[,:]? (?!que |that )(?<words>[^]+)`,
  `[Cc]omo (?:dice|dec[ií]a|dijo) (?<author>${SPEAKER})[,:] (?<words>[^]+)`,
].map((source) => new RegExp(`^${source}$`));

const QUOTATION = /^(?:["“«]([^"“”«»]+)["”»]|['‘]([^]+)['’])\.?$/;

function removeQuotationMarks(text: string): string {
  const [, doubleQuoted, singleQuoted] = QUOTATION.exec(text) ?? [];
  return (doubleQuoted ?? singleQuoted)?.trim().replace(/,$/, '') || text;
}

/** Separates a quotation from its author, who is named before it or after it. */
export function splitQuote(text: string): QuoteParts {
  for (const pattern of ATTRIBUTION_PATTERNS) {
    const { words = '', lastPhrase = '', author = lastPhrase } = pattern.exec(text)?.groups ?? {};
    if (words.trim() === '' || SENTENCE_START.test(normalizeText(lastPhrase))) continue;
    return { words: removeQuotationMarks(words.trim()), author: capitalizeText(author) };
  }
  return { words: removeQuotationMarks(text), author: '' };
}
