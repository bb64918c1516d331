import type { ParsingContext, ParsingResult, Refiner } from 'chrono-node';

import { toDate, toLocalDate } from '../../dates/localDate';
import { EXTENSION_TAG, getParts, getSurroundings } from './defineParser';
import { DURATION, shiftDate } from './offsets';
import { hasDateParts, resolveDate } from './resolveParts';
import { hasDateMarker, isPhraseEnd, WEEKDAY } from './vocabulary';

export function getEndIndex(result: ParsingResult): number {
  return result.index + result.text.length;
}

function defineFilter(isKept: (result: ParsingResult, context: ParsingContext) => boolean): Refiner {
  return { refine: (context, results) => results.filter((result) => isKept(result, context)) };
}

/** chrono's own parsers supply calendar dates. Its weekdays, times and durations accept too much ordinary text. */
const calendarDateFilter = defineFilter(({ start }) => {
  const tags = start.tags();
  return (
    tags.has(EXTENSION_TAG) ||
    (start.isCertain('day') && start.isCertain('month') && !tags.has('result/relativeDate'))
  );
});

/** Trims the padding that chrono includes, and a short number that it took for a year: "1 July, 17 guests". */
const spanTrimmer: Refiner = {
  refine(_, results) {
    for (const result of results) {
      result.index += result.text.length - result.text.trimStart().length;
      result.text = result.text.trim();
      const shortYear = /(?<=[a-z]{3}(?: \d\d?[a-z]*)?)(?:,? (?:de )?|,)\d{1,3}$/.exec(result.text);
      const hasDayElsewhere = shortYear !== null && /\d/.test(result.text.slice(0, shortYear.index));
      if (!hasDayElsewhere || !result.start.isCertain('year') || result.start.tags().has(EXTENSION_TAG))
        continue;
      result.text = result.text.slice(0, shortYear.index);
      result.start.delete('year');
    }
    return results;
  },
};

const COMMON_FRACTION = /^(?:1\/[2348]|2\/3|3\/[48]|24\/7)$/;
const AFTER_WEEKDAY = new RegExp(`\\b${WEEKDAY},? \\(?$`);
const AFTER_CODE_WORD = /\b(?:code|combo|combination|pin|ref|score|codigo|clave|combinacion)(?::| is| es)? $/;
const COUNTED_NOUN =
  /^ ?(?:[%€$]|(?:times|veces|euros?|dollars|people|personas|min(?:ute|uto)?s?|hours|horas|days|dias|kg|km)\b)/;

/** Drops amounts, fractions, version numbers, codes and the verb "may". */
const lookalikeFilter = defineFilter(({ text, index, start }, context) => {
  if (!start.isCertain('day')) return true;
  const { before, after } = getSurroundings(context.text, index, text.length);
  if (/^\d/.test(text) && /(?:\d[:.,]|[$€£#] ?)$/.test(before)) return false;
  if (/\b(?:avenida|calle|plaza) $/.test(before)) return false;
  if (/\d$/.test(text) && COUNTED_NOUN.test(after)) return false;
  if (/^\d\d?\.\d\d?\.\d\d?$/.test(text)) return hasDateMarker(before);
  if (!/[a-z]/.test(text) && AFTER_CODE_WORD.test(before)) return false;
  if (/^\d\d?\/\d\d?$/.test(text)) {
    if (COMMON_FRACTION.test(text) && !isPhraseEnd(after)) return false;
    if (hasDateMarker(before) || AFTER_WEEKDAY.test(before)) return true;
    return !COMMON_FRACTION.test(text) && (isPhraseEnd(after) || text.length === 5);
  }
  return !(text.endsWith(' may') && /^ (?:be|have|not|need|want)\b/.test(after));
});

/** Where results overlap, the longest stays. */
const overlapRemover: Refiner = {
  refine(_, results) {
    const keptResults: ParsingResult[] = [];
    for (const result of results) {
      const previous = keptResults.at(-1);
      if (!previous || getEndIndex(previous) <= result.index) keptResults.push(result);
      else if (getWeight(result) > getWeight(previous)) keptResults[keptResults.length - 1] = result;
    }
    return keptResults;
  },
};

/** A result with a day and a month outweighs any other: "el día 3" gives way to "3 de mayo". */
function getWeight({ text, start }: ParsingResult): number {
  return text.length + (start.isCertain('month') && /\d/.test(text) ? 100 : 0);
}

const OFFSET_BEFORE_DATE = new RegExp(
  `\\b${DURATION} (?:from|after|(?<=(?<!for |times |twice )a week )on|despues del?|a partir del?|desde|(?<earlier>before|antes del?)) (?:the |el )?$`,
);

/** "2 weeks from 15 January", "a week on Friday", "3 días antes del viernes". */
const offsetApplier: Refiner = {
  refine: (context, results) =>
    results.map((result) => {
      const offset = OFFSET_BEFORE_DATE.exec(getSurroundings(context.text, result.index, 0).before);
      const date = offset && resolveDate(getParts(result.start), toLocalDate(context.refDate), 'future');
      const parts =
        date && shiftDate(toDate(date, '12:00'), offset.groups ?? {}, offset.groups?.earlier ? -1 : 1);
      if (!parts || parts.hour !== undefined) return result;
      return context.createParsingResult(result.index - offset[0].length, getEndIndex(result), parts);
    }),
};

const CONNECTOR =
  /^[ ,(@]*(?:(?:at|on|of|the|this|by|in|around|about|de|del|el|este|al|a|en|dia|alrededor de|cerca de)[ ,]+){0,3}$/;

/** Joins neighbours such as "Friday", "at 5" and "in the afternoon" into one result. */
const neighbourMerger: Refiner = {
  refine(context, results) {
    const mergedResults: ParsingResult[] = [];
    for (const result of results) {
      const previous = mergedResults.at(-1);
      const gap = previous ? context.text.slice(getEndIndex(previous), result.index) : '';
      const isRange =
        previous &&
        hasDateParts(getParts(previous.start)) &&
        /^ al? /.test(gap + result.text) &&
        hasDateParts(getParts(result.start));
      if (!previous || isRange || !CONNECTOR.test(gap)) {
        mergedResults.push(result);
        continue;
      }
      const [first, second] = [getParts(previous.start), getParts(result.start)];
      // The first time stands, and the am or pm written with it outranks a part of the day.
      const { hour, minute, meridiem } = first;
      const firstTime =
        hour === undefined ? {} : { hour, minute, ...(meridiem !== undefined && { meridiem }) };
      const merged = context.createParsingResult(previous.index, getEndIndex(result), {
        ...first,
        ...second,
        ...firstTime,
      });
      merged.end = previous.end ?? result.end;
      mergedResults[mergedResults.length - 1] = merged;
    }
    return mergedResults;
  },
};

export const refiners = [
  calendarDateFilter,
  spanTrimmer,
  lookalikeFilter,
  overlapRemover,
  offsetApplier,
  neighbourMerger,
];
