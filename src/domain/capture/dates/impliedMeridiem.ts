import type { DateParts } from './defineParser';
import { MERIDIEM } from './timeParsers';
import { WEEKDAY } from './vocabulary';

const EVERY = '(?:every|each|cada|todas las)';
/** Only as the last noun of its phrase: "movie at 8", but not "movie tickets" or "night cream". */
const matchHeadNoun = (nouns: string) =>
  `(?:${nouns})(?= (?:at|on|with|tomorrow|a las?|el|con|manana|${WEEKDAY})\\b)`;

const IMPLYING_WORDS = [
  [MERIDIEM.am, `${EVERY} (?:morning|mananas?)|(?:wake|get)(?: me)? up|(?:levantar|despertar)(?:me|se|nos)`],
  [MERIDIEM.night, `${EVERY} (?:night|noches?)`],
  [MERIDIEM.pm, `${EVERY} (?:afternoon|evening|tardes?)`],
  [
    MERIDIEM.pm,
    'dinner|supper|drinks|concert|table for|cena|cenar|cenamos|copas|^canas|concierto|mesa para|noche de',
  ],
  [MERIDIEM.pm, matchHeadNoun('night|evening|pub|movie|cinema|cine')],
] as const;
const IMPLYING_PATTERNS = IMPLYING_WORDS.map(([meridiem, source]) => ({
  meridiem,
  pattern: new RegExp(`\\b(?:${source})\\b`),
}));

/** The half of the day that the activity in `canonicalText` implies: "wake up at 6", "dinner at 8". */
export function findImpliedMeridiem(canonicalText: string): DateParts {
  const match = IMPLYING_PATTERNS.find(({ pattern }) => pattern.test(canonicalText));
  return match ? { meridiem: match.meridiem } : {};
}
