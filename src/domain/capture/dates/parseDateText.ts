import { Chrono, en, es, type ParsingResult } from 'chrono-node';

import { memoizeByKey } from '../../../utils/memoize';
import type { ClockTime, LocalDate } from '../../dates/localDate';
import { MAX_TITLE_LENGTH } from '../../records/fieldSchemas';
import { maskSpan, removeSpans, type TextSpan } from '../textSpan';
import { calendarParsers } from './calendarParsers';
import { canonicalizeText, type CanonicalText } from './canonicalText';
import { getParts, getSurroundings, type DateParts } from './defineParser';
import { holidayParsers } from './holidayParsers';
import { findImpliedMeridiem } from './impliedMeridiem';
import { getEndIndex, refiners } from './refiners';
import { relativeParsers } from './relativeParsers';
import { hasDateParts, resolveDate, resolveDateTime, type DateDirection } from './resolveParts';
import { timeParsers } from './timeParsers';

export interface DateTextOptions {
  now: Date;
  /** Such as `formatter.locale`. Only its region matters: it decides whether 5/4 is in April or May. */
  locale: string;
  /** Defaults to `future`. */
  direction?: DateDirection;
  /** Text that is never a date, such as a person's name. */
  ignoredSpan?: TextSpan | null;
  /** The repeat phrase that was removed from the text, such as "every night", lower-case and without diacritics. */
  repeatPhrase?: string;
}

export interface ParsedDate {
  date: LocalDate;
  time: ClockTime | null;
  /** The last day of a range such as "9–12 June". */
  endDate: LocalDate | null;
  /** False when the year was inferred from `direction`. */
  hasYear: boolean;
  /** The text without the date and the preposition that introduced it. */
  remainder: string;
}

const MONTH_FIRST_LOCALE = /-(?:US|PH|PR|GU|AS|VI)$/;
const RANGE_CONNECTOR = /^ ?(?:[–—-]|to|until|till|through|al?|hasta)? ?(?:the |el )?$/;
const INTRODUCTION =
  /(?:\b(?:on|(?<!(?:stop|drop|swing|come|pop) )by|at|for|due|before|until|from|around|this|next|the|el|del?|este|proximo|para|xa|pa|tipo|antes|hasta|desde|al?|en|dia) ){1,3}$/;

/** "On" cannot introduce these, so it belongs to the verb: "turn the heating on tomorrow". */
const ADVERBIAL_DATE = /^(?:today|tonight|tomorrow|tmrw?|at|in)\b/;

const getChrono = memoizeByKey((order: 'dayFirst' | 'monthFirst') => {
  const isDayFirst = order === 'dayFirst';
  return new Chrono({
    parsers: [
      ...relativeParsers,
      ...calendarParsers,
      ...holidayParsers,
      ...timeParsers,
      ...en.configuration.createConfiguration(true, isDayFirst).parsers,
      ...es.createConfiguration(true, isDayFirst).parsers,
    ],
    refiners,
  });
});

function getSourceSpan({ text, sourceIndexes }: CanonicalText, result: ParsingResult): TextSpan {
  const words = INTRODUCTION.exec(getSurroundings(text, result.index, 0).before)?.[0] ?? '';
  const introduction = ADVERBIAL_DATE.test(result.text) ? words.replace(/^on /, '') : words;
  return {
    start: sourceIndexes[result.index - introduction.length] ?? 0,
    end: sourceIndexes[getEndIndex(result)] ?? 0,
  };
}

/** The last date in the text, which is the deadline in "move Monday's call to Friday", or the last range. */
function selectDateResults(text: string, results: ParsingResult[]): ParsingResult[] {
  const lastResults = results.filter(({ start }) => hasDateParts(getParts(start))).slice(-2);
  const [first, second] = lastResults;
  if (!first || !second) return lastResults;
  return RANGE_CONNECTOR.test(text.slice(getEndIndex(first), second.index)) ? lastResults : [second];
}

/** "From the 5th to the 9th of April" and "del 28 al 3 de marzo" name only the month of their end. */
function completeRangeStart(start: DateParts, { day: endDay, month, year }: DateParts): DateParts {
  if (!start.day || !endDay || !month || (start.month ?? month) !== month) return start;
  if (start.day <= endDay) return { year, ...start, month };
  return month === 1 ? { ...start, month: 12, year: year && year - 1 } : { ...start, month: month - 1, year };
}

/** Finds the date and time in English or Spanish `text`. Null when there is none, or when it is in doubt. */
export function parseDateText(
  text: string,
  { now, locale, direction = 'future', ignoredSpan, repeatPhrase }: DateTextOptions,
): ParsedDate | null {
  if (text === '' || text.length > MAX_TITLE_LENGTH) return null;
  const canonical = canonicalizeText(ignoredSpan ? maskSpan(text, ignoredSpan, 'x') : text);
  const chrono = getChrono(MONTH_FIRST_LOCALE.test(locale) ? 'monthFirst' : 'dayFirst');
  // `parse` is typed with a read-only view of the results that the refiners return.
  const results = chrono.parse(canonical.text, now) as ParsingResult[];

  const [dateResult, endResult] = selectDateResults(canonical.text, results);
  const timeResult = [dateResult, ...results].find(
    (result) =>
      result?.start.isCertain('hour') && (result === dateResult || !hasDateParts(getParts(result.start))),
  );
  const parts = {
    // A written am, pm or part of the day replaces this.
    ...findImpliedMeridiem(`${repeatPhrase ?? ''} ${canonical.text}`),
    ...(dateResult && getParts(dateResult.start)),
    ...(timeResult && getParts(timeResult.start)),
  };
  const end = endResult?.start ?? dateResult?.end;
  const endParts = end && getParts(end);
  const start = resolveDateTime(endParts ? completeRangeStart(parts, endParts) : parts, {
    now,
    direction,
    isRepeating: repeatPhrase !== undefined,
  });
  if (!start) return null;

  const spans = [dateResult, timeResult].flatMap((result) =>
    result ? [getSourceSpan(canonical, result)] : [],
  );
  if (endResult && spans[0]) spans[0].end = getSourceSpan(canonical, endResult).end;
  return {
    ...start,
    endDate: endParts ? resolveDate(endParts, start.date, 'future') : null,
    hasYear: parts.year !== undefined,
    remainder: removeSpans(text, spans),
  };
}
