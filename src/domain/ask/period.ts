import { canonicalizeText } from '../capture/dates/canonicalText';
import { parseDateText } from '../capture/dates/parseDateText';
import type { DateDirection } from '../capture/dates/resolveParts';
import { MONTH, MONTHS, WEEKDAY } from '../capture/dates/vocabulary';
import type { QueryContext } from '../context';
import {
  addDays,
  addMonths,
  buildLocalDate,
  getMonthRange,
  getWeekRange,
  splitLocalDate,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import type { Localizer } from '../records/defineCollection';

export interface ParsedPeriod {
  range: DateRange;
  /** The text without the period. */
  remainder: string;
}

interface PeriodOptions extends Pick<QueryContext, 'today' | 'firstWeekday'> {
  direction: DateDirection;
}

type Groups = Partial<Record<string, string>>;

const MONDAY = 1;
// Asked in June, "the bills for May" are last month's, even though bills usually lie ahead.
const RECENT_MONTH_COUNT = 2;
const UNIT = '(?<unit>weekend|fin de semana|finde|week|semana|month|mes|year|ano)';
const WEEKDAY_NAME = new RegExp(`\\b(?!mar\\b)${WEEKDAY}\\b`);
// "In two weeks" can be one day, that week or the time until then.
const AMBIGUOUS_OFFSET = /\b(?:in|within|en|dentro de) (?:\d+|an?|una?) (?:week|month|year|semana|mes|ano)/;
const BOUND = /\b(?:(?<since>since|desde)|(?<before>before|antes del?)|by|until|till|through|hasta)\b/;

function getYearRange(year: number): DateRange {
  return { from: buildLocalDate(year, 1, 1), to: buildLocalDate(year, 12, 31) };
}

/** The calendar week, weekend, month or year that is `offset` of them from today's. */
export function getCalendarRange(unit = '', offset: number, options: PeriodOptions): DateRange {
  const { today, firstWeekday } = options;
  if (unit === 'week' || unit === 'semana') return getWeekRange(addDays(today, offset * 7), firstWeekday);
  if (unit === 'month' || unit === 'mes') return getMonthRange(addMonths(today, offset));
  if (unit === 'year' || unit === 'ano') return getYearRange(splitLocalDate(today).year + offset);
  const sunday = getWeekRange(addDays(today, offset * 7), MONDAY).to;
  // Looking back on a weekday, "the weekend" is the one that has just ended.
  if (offset === 0 && options.direction === 'past' && addDays(sunday, -1) > today)
    return getCalendarRange(unit, -1, options);
  return { from: addDays(sunday, -1), to: sunday };
}

/** "The next 10 days" and "the past month". Both include today. */
function getRollingRange({ past, count = '1', unit = '' }: Groups, { today }: PeriodOptions): DateRange {
  const sign = past ? -1 : 1;
  const signedCount = sign * Number(count);
  const limit = /^(?:d|n|w|s)/.test(unit)
    ? addDays(today, signedCount * (/^[ws]/.test(unit) ? 7 : 1))
    : addMonths(today, signedCount * (unit.startsWith('m') ? 1 : 12));
  return past ? { from: addDays(limit, 1), to: today } : { from: today, to: addDays(limit, -1) };
}

function getNamedMonthRange({ month = '', year }: Groups, { today, direction }: PeriodOptions): DateRange {
  const monthNumber = MONTHS.get(month) ?? 1;
  const earliest = splitLocalDate(addMonths(today, direction === 'future' ? -RECENT_MONTH_COUNT : -11));
  const nearestYear = earliest.year + (monthNumber < earliest.month ? 1 : 0);
  return getMonthRange(buildLocalDate(year ? Number(year) : nearestYear, monthNumber, 1));
}

function defineRange(source: string, getRange: (groups: Groups, options: PeriodOptions) => DateRange) {
  return { pattern: new RegExp(`\\b(?:${source})\\b`), getRange };
}

const RANGE_RULES = [
  ...[`(?<count>\\d\\d?) ${UNIT}e?s? ago`, `hace (?<count>\\d\\d?) ${UNIT}e?s?`].map((source) =>
    defineRange(source, ({ count, unit }, options) => getCalendarRange(unit, -Number(count), options)),
  ),
  defineRange(
    '(?:(?<past>last|past|ultim[oa]s)|next|coming|proxim[oa]s|siguientes) (?<count>[1-9]\\d{0,2}) ' +
      '(?<unit>days?|dias|nights|noches|weeks?|semanas|months?|meses|years?|anos)',
    getRollingRange,
  ),
  defineRange('(?<past>past|the last|ultim[oa]) (?<unit>week|semana|month|mes|year|ano)', getRollingRange),
  defineRange(`(?:last|previous|pasad[oa]) ${UNIT}`, ({ unit }, options) =>
    getCalendarRange(unit, -1, options),
  ),
  defineRange(`${UNIT} (?:pasad[oa]|anterior)`, ({ unit }, options) => getCalendarRange(unit, -1, options)),
  defineRange(`(?:next|coming|proxim[oa]|siguiente) ${UNIT}`, ({ unit }, options) =>
    getCalendarRange(unit, 1, options),
  ),
  defineRange(`${UNIT} (?:que viene|proxim[oa]|siguiente)`, ({ unit }, options) =>
    getCalendarRange(unit, 1, options),
  ),
  defineRange(
    `(?:(?:end of|rest of|(?:fin|final|finales|resto) del?)(?! semana) (?:the |this |la |est[ea] )?|lo que va del? |(?:this|the|my|est[ea]|mi|el|la) )${UNIT}(?: ahead)?`,
    ({ unit }, options) => getCalendarRange(unit, 0, options),
  ),
  // A month beside a day number is a date, which `parseDateText` reads.
  defineRange(
    `(?<!\\d(?:st|nd|rd|th)? )(?:in|for|during|of|since|en|de|para|durante|desde) (?:el mes de )?(?<month>${MONTH})(?:(?: del?| of)? (?<year>20\\d\\d))?(?!,? (?:the )?\\d)`,
    getNamedMonthRange,
  ),
  defineRange('(?:in|for|during|en|durante) (?:el (?:ano )?)?(?<year>20\\d\\d)', ({ year }) =>
    getYearRange(Number(year)),
  ),
];

function findNamedRange(text: string, options: PeriodOptions): ParsedPeriod | null {
  // "Friday next week" is one day.
  if (WEEKDAY_NAME.test(text)) return null;
  for (const { pattern, getRange } of RANGE_RULES) {
    const match = pattern.exec(text);
    if (match) return { range: getRange(match.groups ?? {}, options), remainder: text.replace(pattern, ' ') };
  }
  return null;
}

function findDates(context: QueryContext, text: string, direction: DateDirection): ParsedPeriod | null {
  const { now, today, formatter } = context;
  const rangeText = text.replace(/\b(?:between|entre) (.+?) (?:and|y) /, '$1 to ');
  const parsed = parseDateText(rangeText, { now, locale: formatter.locale, direction });
  const isRecentlyPassed =
    direction === 'future' &&
    parsed &&
    !parsed.hasYear &&
    parsed.date > addMonths(today, 12 - RECENT_MONTH_COUNT);
  if (isRecentlyPassed) return findDates(context, text, 'past');
  return (
    parsed && { range: { from: parsed.date, to: parsed.endDate ?? parsed.date }, remainder: parsed.remainder }
  );
}

/** Stretches `range` to today, as "since March" and "by Friday" ask. */
function applyBound(range: DateRange, { since, before }: Groups, today: LocalDate): DateRange {
  if (since) return { from: range.from, to: today };
  return { from: today, to: before ? addDays(range.from, -1) : range.to };
}

/** The day or range that `question` names. `direction` decides which "Friday" or "March" is meant. */
export function parsePeriod(
  context: QueryContext,
  question: string,
  direction: DateDirection,
): ParsedPeriod | null {
  const { today, firstWeekday } = context;
  const text = canonicalizeText(question).text.replace(/'s\b/g, '');
  if (AMBIGUOUS_OFFSET.test(text)) return null;
  const period =
    findNamedRange(text, { today, firstWeekday, direction }) ?? findDates(context, text, direction);
  if (!period) return null;
  const bound = BOUND.exec(text);
  const hasBothEnds =
    /\b(?:from|desde)\b.+\b(?:to|until|till|through|hasta|al)\b/.test(text) &&
    period.range.from < period.range.to;
  const range = bound && !hasBothEnds ? applyBound(period.range, bound.groups ?? {}, today) : period.range;
  return range.from <= range.to ? { range, remainder: period.remainder.replace(BOUND, ' ') } : null;
}

/** "tomorrow", "in June 2027", "in 2026" or "from 8 June to 14 June": every answer states its period. */
export function describePeriod({ t, formatter }: Localizer, { from, to }: DateRange): string {
  const isSameRange = (range: DateRange) => range.from === from && range.to === to;
  const { year } = splitLocalDate(from);
  if (from === to) return formatter.formatOnDay(from);
  if (isSameRange(getYearRange(year))) return t('ask.period.in', { name: year });
  if (isSameRange(getMonthRange(from)))
    return t('ask.period.in', { name: formatter.formatDate(from, 'monthWithYear') });
  return t('ask.period.range', {
    from: formatter.formatCalendarDate(from),
    to: formatter.formatCalendarDate(to),
  });
}
