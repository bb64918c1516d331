import { addDays } from '../../dates/localDate';
import { defineParser, toParts, type DateParts, type Surroundings } from './defineParser';
import { isPhraseEnd, MONTH, ORDINAL_SUFFIX, WEEKDAY } from './vocabulary';

/** Values of the `meridiem` part. chrono knows AM and PM; at night, the small hours are AM and the rest PM. */
export const MERIDIEM = { am: 0, pm: 1, night: 2 } as const;

const MINUTE_WORDS = new Map([
  ['half', 30],
  ['media', 30],
  ['quarter', 15],
  ['cuarto', 15],
]);
const parseMinutes = (text: string) => MINUTE_WORDS.get(text) ?? Number(text);

const HOUR = '(?<hour>2[0-4]|[01]?\\d)';
const AFTER_MONTH_WITHOUT_DAY = new RegExp(`(?<!\\d(?:${ORDINAL_SUFFIX}| de| of)? )\\b${MONTH} $`);
const DAY_NAME = `(?:${WEEKDAY}|today|tomorrow|tmrw?|yesterday|hoy|manana|mnn)`;
const AFTER_DAY = new RegExp(
  `(?:\\b${DAY_NAME}(?: \\d\\d?)?|\\d(?: de| of)? ${MONTH}|\\b${MONTH} \\d\\d?|\\d${ORDINAL_SUFFIX}|\\d/\\d\\d?),? $`,
);
/** The title follows in "tomorrow at 7 call Bob". */
const OPENING_DAY = new RegExp(
  `^(?:on |next |this )?${DAY_NAME}(?: morning| afternoon| evening| night)?,? $`,
);
const DAY_NEXT = new RegExp(`^,? (?:on |el |this |next |este )?${DAY_NAME}\\b`);
const PAYMENT_WORD = /\b(?:pay|owes?|bill|due|renews|paga[a-z]*|debo|factura|recibo|vence)\b/;
const DAY_PERIOD_NEXT =
  /^ (?:(?:in the|this|at) (?:morning|afternoon|evening|night)|tonight|(?:de|por|en) la (?:manana|tarde|noche|madrugada)|esta (?:tarde|noche))\b/;

function readMeridiem(hour: string, suffix: string | undefined): DateParts {
  if (suffix) return { meridiem: suffix.trim().startsWith('a') ? MERIDIEM.am : MERIDIEM.pm };
  return hour.startsWith('0') ? { meridiem: MERIDIEM.am } : {};
}

/** Whether a number with no colon and no am or pm is an hour: "at 5" is, "at 5 euros" is not. */
function isBareHour(prefix: string | undefined, hour: number, { before, after }: Surroundings): boolean {
  if (DAY_PERIOD_NEXT.test(after)) return true;
  if (prefix === undefined) return false;
  if (/\blas? $/.test(prefix)) {
    if (/\bla $/.test(prefix) && hour !== 1) return false;
    const hasPreposition = !prefix.startsWith('la') || /\b(?:son|es|de) $/.test(before);
    return hasPreposition && (isPhraseEnd(after) || !/^ ?(?:[a-z]+s\b|[%€])/.test(after));
  }
  return hour >= 1 && hour <= 12 && (isPhraseEnd(after) || before === '' || OPENING_DAY.test(before));
}

/** Forms that are also prices, counts or durations, and that "at" or a neighbouring day makes a time. */
function isTimeInContext(
  { prefix, hour, separator, minute, past, hours }: Partial<Record<string, string>>,
  { before, after }: Surroundings,
): boolean {
  const isAfterDay = AFTER_DAY.test(before);
  // "Martes 16h" is a time, where "martes 2h" is a duration.
  if (hours !== undefined || separator === 'h') return isAfterDay && Number(hour) > 8;
  if (!isPhraseEnd(after)) return false;
  if (separator === '.') {
    const isPrice = Number(minute) % 5 !== 0 || PAYMENT_WORD.test(before);
    return !isPrice && (prefix !== undefined || isAfterDay);
  }
  if (Number(hour) > 12) return false;
  if (past !== undefined) return isAfterDay;
  const limitWord = /\b(?:by|before|tipo) $/.exec(before);
  // After a weekday, a lone number is the day of the month.
  if (!limitWord) return after === '' && /\b(?:tomorrow|tmrw?|tonight|manana) $/.test(before);
  return DAY_NEXT.test(after) || AFTER_DAY.test(before.slice(0, limitWord.index));
}

const clockParser = defineParser(
  '(?<prefix>(?:at|around|circa|at about|at around|@) ?|(?:(?:(?:como )?a|sobre|hacia|para|hasta|(?:antes|a eso|alrededor) de) )?las? )?' +
    `${HOUR}(?:(?<separator>[:.h]|(?: (?!1[0-2]))?(?=\\d\\d ?[ap]m)|(?<=(?:at|las) \\d\\d?) )(?<minute>[0-5]\\d)(?::[0-5]\\d)?| y (?<past>media|cuarto|[0-5]?\\d)(?: minutos)?)?` +
    "(?<unit> ?(?:o'? ?clock|en punto|-?ish)|(?<hours> ?(?:horas|hrs|hs|h)))?(?<suffix> ?[ap]m|[ap])?" +
    '(?: menos (?<until>cuarto|[12]?\\d))?',
  (groups, surroundings) => {
    const { prefix, hour = '', separator, minute, past, unit, hours, suffix, until } = groups;
    if (/(?:\d[:.,/]|[$€£#] ?)$/.test(surroundings.before) || /^[:.,/]\d/.test(surroundings.after))
      return null;
    // A lone "a" or "p" also ends flat and seat numbers, so it needs "at", minutes or a day.
    const hasMeridiem =
      suffix !== undefined &&
      (suffix.length > 1 || prefix !== undefined || separator === ':' || AFTER_DAY.test(surroundings.before));
    if (suffix !== undefined && !hasMeridiem) return null;
    const isExplicit = hasMeridiem || separator === ':' || (unit !== undefined && hours === undefined);
    if (
      !isExplicit &&
      !isBareHour(prefix, Number(hour), surroundings) &&
      !isTimeInContext(groups, surroundings)
    )
      return null;
    return {
      hour: Number(hour),
      minute: until ? -parseMinutes(until) : parseMinutes(minute ?? past ?? '0'),
      ...readMeridiem(hour, suffix),
    };
  },
);

/** "Half past 7", "at half 7", "at 10 to 8", "a quarter to 8", "20 minutes past 8". */
const spokenClockParser = defineParser(
  `(?:a )?(?<minutes>half|quarter|[0-5]?\\d)(?<unit> min(?:ute)?s?)? (?:(?<relation>past|to) |(?<=at half ))${HOUR}(?: o'? ?clock)?(?<suffix> ?[ap]m)?`,
  ({ minutes = '', unit, relation, hour = '', suffix }, { before }) => {
    const isSpokenMinutes =
      minutes === 'quarter' || (/^(?:10|20|25)$/.test(minutes) && /\bat $/.test(before));
    const isNumberRange = relation === 'to' && !unit && !isSpokenMinutes;
    if (isNumberRange) return null;
    const minute = parseMinutes(minutes) * (relation === 'to' ? -1 : 1);
    return { hour: Number(hour), minute, ...readMeridiem(hour, suffix) };
  },
);

/** "Un cuarto para las 8", "10 para las 8". */
const spanishSpokenClockParser = defineParser(
  `(?:un )?(?<minutes>cuarto|5|10|20|25) (?:minutos )?para las? ${HOUR}`,
  ({ minutes = '', hour }, { after }) =>
    isPhraseEnd(after) ? { hour: Number(hour), minute: -parseMinutes(minutes) } : null,
);

/** "3-5pm" and "de 5 a 7 de la tarde" give their start, which shares the end's half of the day unless noon lies between. */
const timeRangeParser = defineParser(
  `(?:from |de )?${HOUR}(?:[:.](?<minute>[0-5]\\d))?(?<suffix> ?[ap]m)?(?: ?[-–] ?| to | a )(?<endHour>1[0-2]|\\d)(?:[:.][0-5]\\d)?` +
    '(?: ?(?<endMorning>am|de la manana)| ?(?:pm|de la (?:tarde|noche)))',
  ({ hour = '', minute = '0', suffix, endHour, endMorning }, { before }) => {
    if (/[\d/:.-]$/.test(before) || AFTER_MONTH_WITHOUT_DAY.test(before)) return null;
    const crossesNoon = Number(hour) % 12 > Number(endHour) % 12;
    const meridiem = Boolean(endMorning) === crossesNoon ? MERIDIEM.pm : MERIDIEM.am;
    return { hour: Number(hour), minute: Number(minute), meridiem, ...readMeridiem(hour, suffix) };
  },
);

/** With no am or pm, "from 4 to 5" is a time only beside a day. */
const bareTimeRangeParser = defineParser(
  `(?:from|de|between|entre las) ${HOUR}(?:[:.](?<minute>[0-5]\\d))?(?: ?[-–] ?| (?:to|till|until|and|a|y las) )(?:2[0-4]|1?\\d)(?:[:.][0-5]\\d)?`,
  ({ hour = '', minute = '0' }, { before, after }) =>
    (AFTER_DAY.test(before) && isPhraseEnd(after)) || DAY_NEXT.test(after)
      ? { hour: Number(hour), minute: Number(minute), ...readMeridiem(hour, undefined) }
      : null,
);

const namedTimeParsers = [
  defineParser('(?:12 )?(?:noon|midday)|(?:las 12 del )?medio ?dia', () => ({
    hour: 12,
    minute: 0,
    meridiem: MERIDIEM.pm,
  })),
  defineParser('(?:12 )?midnight|media ?noche', (_, { before }) =>
    /\b(?:at|by|before|around|until|a|la) $/.test(before)
      ? { hour: 12, minute: 0, meridiem: MERIDIEM.night }
      : null,
  ),
  defineParser(
    `eod|(?:the )?(?:end of(?: the)?|fin(?:al)? del?)(?: day| dia|(?= (?:this |este )?(?:today|tomorrow|hoy|manana|${WEEKDAY})\\b))`,
    () => ({ hour: 23, minute: 59 }),
  ),
];

function getPeriodMeridiem(period: string): number {
  if (/morning|manana|madrugada/.test(period)) return MERIDIEM.am;
  return /night|noche/.test(period) ? MERIDIEM.night : MERIDIEM.pm;
}

/** A part of the day settles am or pm. It gives no time of its own. */
const dayPeriodParser = defineParser(
  '(?<period>(?:in the |at )?(?:early |late )?(?:morning|afternoon|evening|night)|' +
    '(?:de|por|en|a) la (?:manana|madrugada|tarde|noche)|del mediodia)',
  ({ period = '' }, { before }) => {
    // In "quiz night on Friday", the word is part of the title.
    const isEventName =
      !period.includes(' ') &&
      /[a-z]'? $/.test(before) &&
      !AFTER_DAY.test(before) &&
      !/\b(?:the|[ap]m|clock) $|\d[ap]m $/.test(before);
    return isEventName ? null : { meridiem: getPeriodMeridiem(period) };
  },
);

const todayPeriodParser = defineParser(
  '(?<period>tonight|this (?:morning|afternoon|evening)|esta (?:manana|tarde|noche))',
  ({ period = '' }, { today }) => ({ ...toParts(today), meridiem: getPeriodMeridiem(period) }),
);

const lastNightParser = defineParser('last night|anoche', (_, { today }) => ({
  ...toParts(addDays(today, -1)),
  meridiem: MERIDIEM.night,
}));

export const timeParsers = [
  clockParser,
  spokenClockParser,
  spanishSpokenClockParser,
  timeRangeParser,
  bareTimeRangeParser,
  ...namedTimeParsers,
  dayPeriodParser,
  todayPeriodParser,
  lastNightParser,
];
