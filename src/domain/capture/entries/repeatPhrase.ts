import type { RepeatRule } from '../../dates/recurrence';
import { WEEKDAY } from '../dates/vocabulary';
import { findSpan, type TextSpan } from '../textSpan';

export interface RepeatPhrase extends TextSpan {
  rule: RepeatRule;
}

/** An adverb counts only where it cannot be an adjective: "water plants weekly", but not "weekly report". */
const matchAdverb = (words: string) => `(?:${words})(?=$|,| (?:at|on|from|a las?|el|desde) )`;

// The weekday itself stays in the text, for the date parser. Two weekdays are a rule that tasks do not have.
const SINGLE_WEEKDAY = `(?=${WEEKDAY}s?\\b(?!(?:,| and| y) ${WEEKDAY}s?\\b))`;

const REPEAT_PATTERNS = Object.entries({
  weekdays:
    '(?:every|each) (?:weekday|workday)|on weekdays|(?:todos )?los dias laborables|de lunes a viernes',
  daily: `(?:every|each) (?:day|morning|evening|night)|cada (?:dia|manana|noche)(?! \\d)|tod[oa]s l[oa]s (?:dias|mananas|noches)|a diario|${matchAdverb('daily|diariamente')}`,
  weekly: `(?:every|each) week|cada semana|todas las semanas|(?:every|each|cada|todos los) ${SINGLE_WEEKDAY}|${matchAdverb('weekly|semanalmente')}`,
  monthly: `(?:of )?(?:every|each) month|per month|(?:de )?cada mes|todos los meses|${matchAdverb('monthly|mensual(?:es|mente)?')}|(?<=[\\d€$£] |euros |dollars )(?:a month|al mes)`,
  yearly: `(?:every|each) year|per year|cada ano|todos los anos|${matchAdverb('yearly|annually|anual(?:es|mente)?')}|(?<=[\\d€$£] |euros |dollars )(?:a year|al ano)`,
}).map(([rule, source]) => ({ rule: rule as RepeatRule, pattern: new RegExp(`\\b(?:${source})\\b`) }));

/** `plainText` is lower-case and has no diacritics. */
export function findRepeat(plainText: string): RepeatPhrase | null {
  for (const { rule, pattern } of REPEAT_PATTERNS) {
    const span = findSpan(plainText, pattern);
    if (span) return { ...span, rule };
  }
  return null;
}
