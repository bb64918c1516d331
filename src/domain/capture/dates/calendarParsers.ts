import { addMonths, splitLocalDate } from '../../dates/localDate';
import { defineParser } from './defineParser';
import { hasDateMarker, isPhraseEnd, MONTH, MONTHS, ORDINAL_SUFFIX, WEEKDAY } from './vocabulary';

const DAY = '(?<day>[12]\\d|3[01]|0?[1-9])';
const YEAR = '(?<year>(?:19|20)\\d\\d)';
const MONTH_NAME = `(?<month>${MONTH})`;
const MAX_SHORT_YEAR_DISTANCE = 5;

const SPANISH_VERB_NEXT =
  /^ (?:[a-z]+[aei]r(?:me|se|l[aeo]s?)?|tengo|tenemos|hay|toca|vence|llega|viene|voy|vamos)\b/;
const PRICE_NEXT = /^ (?:[$€£]\d|\d+[.,]\d\d\b)/;
const AFTER_WEEKDAY = new RegExp(`\\b${WEEKDAY},? $`);
/** The start of a range that counts something other than days: "del capítulo 5 al 7". */
const AFTER_COUNTED_NUMBER = new RegExp(`\\b(?!(?:del?|el|dia|${WEEKDAY}|${MONTH}) )[a-z]+ \\d+ $`);

/** "On the 31st", "el 31", and the number in "Friday 13". */
const dayOfMonthParser = defineParser(
  `(?<article>the |(?:el|del|al) (?:dia |proximo )?|dia )?${DAY}(?<suffix>${ORDINAL_SUFFIX})?`,
  ({ article, day, suffix }, { before, after }) => {
    const isEnglishDay = suffix !== undefined && (article !== undefined || /\b(?:on|by|due) $/.test(before));
    const isSpanishDay =
      article !== undefined && article !== 'the ' && !/\b(?:es|era|talla|numero) $/.test(before);
    if (article === 'al ' && AFTER_COUNTED_NUMBER.test(before)) return null;
    const isDayBeforeTime = /\bon $/.test(before) && /^ at \d/.test(after);
    const isDay = isEnglishDay || isDayBeforeTime || isSpanishDay || AFTER_WEEKDAY.test(before);
    const isHour = /^ (?:in the|de la|y (?:media|cuarto)|en punto)\b/.test(after) && !suffix;
    return isDay &&
      !isHour &&
      (isPhraseEnd(after) || PRICE_NEXT.test(after) || (isSpanishDay && SPANISH_VERB_NEXT.test(after)))
      ? { day: Number(day) }
      : null;
  },
);

const dayOfRelativeMonthParser = defineParser(
  `(?:the |el (?:dia )?)?${DAY}${ORDINAL_SUFFIX}? (?:of |del? )?(?:(?:this|the|este) (?:month|mes)|` +
    '(?<next>(?:the )?next month|proximo mes|mes (?:que viene|proximo|siguiente))|(?<last>last month|mes pasado))',
  ({ day, next, last }, { today }) => {
    const { year, month } = splitLocalDate(addMonths(today, next ? 1 : last ? -1 : 0));
    return { year, month, day: Number(day) };
  },
);

/** Forms with a month name that chrono lacks: "mayo 22", "May the 4th", and the three parts in any order. */
const monthNameParsers = [
  `${MONTH_NAME}[ ./-](?:the )?${DAY}${ORDINAL_SUFFIX}?(?:(?:[./-]|,? (?:del? |of )?)${YEAR})?`,
  `${DAY}${ORDINAL_SUFFIX}?(?:[ ./-]| de | of )${MONTH_NAME}(?:[./-]|,? (?:del? |of )?(?:ano )?)${YEAR}`,
  `${MONTH_NAME}[ ./-]${YEAR}[./-]${DAY}`,
  `${DAY}[./-]${YEAR}[./-]${MONTH_NAME}`,
  `${YEAR}[./-]${DAY}[./-]${MONTH_NAME}`,
  `${YEAR}(?:[ ./-]|, )${MONTH_NAME}[ ./-]${DAY}${ORDINAL_SUFFIX}?`,
].map((source) =>
  defineParser(source, ({ day, month = '', year }, { after }) =>
    /^(?:[:.]\d|(?:-\d\d?)? ?[ap]m\b)/.test(after)
      ? null
      : { day: Number(day), month: MONTHS.get(month), ...(year && { year: Number(year) }) },
  ),
);

/** "El 17 del 11" and "el 17-11". */
const spanishNumericParser = defineParser(
  `(?:el|en) (?:dia )?${DAY}(?: del? |-)(?<month>1[0-2]|0?[1-9])(?: del? ${YEAR})?`,
  ({ day, month, year }, { after }) =>
    isPhraseEnd(after)
      ? { day: Number(day), month: Number(month), ...(year && { year: Number(year) }) }
      : null,
);

/** "On 4-22": with a day above 12, the order is certain. */
const dashedNumericParser = defineParser(
  '(?<=\\b(?:on|by) )(?<first>\\d\\d?)-(?<second>\\d\\d?)',
  ({ first, second }, { after }) => {
    const [month = 0, day = 0] = [Number(first), Number(second)].sort((left, right) => left - right);
    return month <= 12 && day > 12 && isPhraseEnd(after) && !after.startsWith('-') ? { month, day } : null;
  },
);

/** "15 Mar 27": the first number is the day, so the second can only be the year. */
const shortYearParser = defineParser(
  `${DAY}${ORDINAL_SUFFIX}? ${MONTH_NAME} '?(?<shortYear>\\d\\d)`,
  ({ day, month = '', shortYear }, { after, today }) => {
    const year = 2000 + Number(shortYear);
    const isNearYear = Math.abs(year - splitLocalDate(today).year) <= MAX_SHORT_YEAR_DISTANCE;
    return isNearYear && isPhraseEnd(after) ? { day: Number(day), month: MONTHS.get(month), year } : null;
  },
);

/** "On 20270415". Without "on" or "el", eight digits are a reference number. */
const compactDateParser = defineParser(
  `${YEAR}(?<month>0[1-9]|1[0-2])(?<day>[0-2]\\d|3[01])`,
  ({ year, month, day }, { before }) =>
    hasDateMarker(before) ? { year: Number(year), month: Number(month), day: Number(day) } : null,
);

/** Calendar dates that chrono's own parsers do not read. */
export const calendarParsers = [
  dayOfMonthParser,
  dayOfRelativeMonthParser,
  ...monthNameParsers,
  spanishNumericParser,
  dashedNumericParser,
  shortYearParser,
  compactDateParser,
];
