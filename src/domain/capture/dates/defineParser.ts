import type { Component, Parser, ParsingResult } from 'chrono-node';

import { splitLocalDate, toLocalDate, type LocalDate } from '../../dates/localDate';

/** What one phrase states. `hour` is as written until `meridiem` is applied; `minute` can be negative. */
export type DateParts = Partial<Record<Component, number>>;

/** The text on each side of a match, cut to the few words that decide its meaning. */
export interface Surroundings {
  before: string;
  after: string;
}

interface MatchContext extends Surroundings {
  now: Date;
  today: LocalDate;
}

/** Marks the results of our parsers, as opposed to chrono's own. */
export const EXTENSION_TAG = 'parser/extension';

const SURROUNDING_LENGTH = 48;

export function getSurroundings(text: string, index: number, length: number): Surroundings {
  return {
    before: text.slice(Math.max(0, index - SURROUNDING_LENGTH), index),
    after: text.slice(index + length, index + length + SURROUNDING_LENGTH),
  };
}

/** A chrono parser for the whole words that match `source`. `extractParts` returns null to reject a match. */
export function defineParser(
  source: string,
  extractParts: (groups: Partial<Record<string, string>>, context: MatchContext) => DateParts | null,
): Parser {
  const pattern = new RegExp(`(?<![a-z\\d])(?:${source})(?![a-z\\d])`);
  return {
    pattern: () => pattern,
    extract(context, match) {
      const index = match.index ?? 0;
      const surroundings = getSurroundings(context.text, index, match[0].length);
      // chrono resumes on a substring, where the lookbehind cannot see the previous character.
      if (/[a-z\d]$/.test(surroundings.before)) return null;
      const now = context.refDate;
      const parts = extractParts(match.groups ?? {}, { ...surroundings, now, today: toLocalDate(now) });
      return parts && context.createParsingComponents(parts).addTag(EXTENSION_TAG);
    },
  };
}

export function getParts(components: ParsingResult['start']): DateParts {
  return Object.fromEntries(components.getCertainComponents().map((name) => [name, components.get(name)]));
}

export function toParts(date: LocalDate): DateParts {
  return splitLocalDate(date);
}
