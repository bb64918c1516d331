import type { RepeatRule } from '../../dates/recurrence';
import { WEEKDAY } from '../dates/vocabulary';
import { CURRENCY_WORD } from '../kinds/lexicon';
import { findSpan, type TextSpan } from '../textSpan';

export interface RepeatPhrase extends TextSpan {
  rule: RepeatRule;
  words: string;
}

/** An adverb counts only where it cannot be an adjective: "water plants weekly", but not "weekly report". */
const matchAdverb = (words: string) => `(?:${words})(?=$|,| (?:at|on|from|a las?|el|desde) )`;

// The weekday itself stays in the text, for the date parser.
const WEEKDAY_NEXT = `(?=${WEEKDAY}s?\\b)`;

// As does "month" in "the last day of every month".
const MONTH_END = '\\b(?:last day|end|ultimo dia|fin|final|finales)';
const PLURAL_WEEKDAY =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days|(?<!\\bde )los (?:lunes|martes|miercoles|jueves|viernes|sabados|domingos))';
const matchOncePer = (english: string, spanish: string) =>
  `once (?:a|per) ${english}|una vez (?:al|a la|por) ${spanish}`;
/** Only after an amount: "12 euros a month", "$3/mo". */
const matchRate = (words: string, unit: string) =>
  `(?<=(?:[\\d€$£]|cents|${CURRENCY_WORD}) )(?:${words})|(?<=[\\d€$£]|${CURRENCY_WORD}) ?/ ?(?:${unit})`;

const REPEAT_PATTERNS = Object.entries({
  weekdays: [
    '(?:every|each) (?:weekday|workday)',
    'on weekdays',
    matchAdverb('weekdays'),
    '(?:todos )?los dias (?:laborables|habiles)',
    'de lunes a viernes',
    'entre semana(?= a las? )',
  ],
  daily: [
    '(?:every|each) (?:day|morning|afternoon|evening|night)',
    'cada (?:dia|manana|tarde|noche)(?! \\d)',
    'tod[oa]s l[oa]s (?:dias|mananas|tardes|noches)',
    'a diario',
    matchOncePer('day', 'dia'),
    matchAdverb('daily|everyday|diariamente'),
  ],
  weekly: [
    '(?:every|each) week',
    'cada semana',
    'todas las semanas',
    `(?:every|each|cada|todos los) ${WEEKDAY_NEXT}`,
    `(?=${PLURAL_WEEKDAY}\\b)(?:los )?${WEEKDAY_NEXT}`,
    matchOncePer('week', 'semana'),
    matchAdverb('weekly|semanalmente'),
  ],
  monthly: [
    `(?<=${MONTH_END} (?:of|de) )(?:every|each|cada) (?=month|mes)`,
    `(?<!${MONTH_END} )(?:(?:of )?(?:every|each) month|(?:de )?cada mes)`,
    'per month',
    'todos los meses',
    matchOncePer('month', 'mes'),
    matchAdverb('monthly|mensual(?:es|mente)?'),
    matchRate('a month|(?:al|por) mes', 'mo|month|mes'),
  ],
  yearly: [
    '(?:every|each) year',
    'per year',
    'cada ano',
    'todos los anos',
    matchOncePer('year', 'ano'),
    matchAdverb('yearly|annually|anual(?:es|mente)?'),
    matchRate('a year|(?:al|por) ano', 'yr|year|ano'),
  ],
}).map(([rule, sources]) => ({
  rule: rule as RepeatRule,
  pattern: new RegExp(`(?:\\b|(?=/))(?:${sources.join('|')})\\b`),
}));

// In "Friday, Mar 5", "mar" is the month and not martes.
const UNSUPPORTED_REPEAT = new RegExp(
  `\\b(?:${WEEKDAY}s?(?:,| and| y)(?: los)? (?!mar\\b)${WEEKDAY}s?|every (?:other|second|\\d+|two|three)|cada (?:\\d+|dos|tres) (?:dias|semanas|meses))\\b`,
);

/** "Every Monday and Thursday", "every other Friday". `plainText` is lower-case and has no diacritics. */
export function hasUnsupportedRepeat(plainText: string): boolean {
  return UNSUPPORTED_REPEAT.test(plainText);
}

/** `plainText` is lower-case and has no diacritics. */
export function findRepeat(plainText: string): RepeatPhrase | null {
  if (hasUnsupportedRepeat(plainText)) return null;
  for (const { rule, pattern } of REPEAT_PATTERNS) {
    const span = findSpan(plainText, pattern);
    if (span) return { ...span, rule, words: plainText.slice(span.start, span.end) };
  }
  return null;
}
