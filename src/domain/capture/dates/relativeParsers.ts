import {
  addDays,
  addMonths,
  getMonthRange,
  getMonthStart,
  listDates,
  splitLocalDate,
  getWeekday,
  getWeekRange,
  type LocalDate,
} from '../../dates/localDate';
import { defineParser, toParts, type Surroundings } from './defineParser';
import { DURATION, shiftDate } from './offsets';
import { hasDateMarker, isPhraseEnd, MONTH, MONTHS, WEEKDAY, WEEKDAYS } from './vocabulary';

const MONDAY = 1;
const SATURDAY = 6;
const SPANISH_POSITIONS = ['primer', 'segundo', 'tercer', 'cuarto'];

function defineDayParser(source: string, dayCount: number) {
  return defineParser(source, (_, { today, after }) =>
    after.startsWith("'s") ? null : toParts(addDays(today, dayCount)),
  );
}

const namedDayParsers = [
  defineDayParser('today|hoy(?! en dia)', 0),
  // "La mañana" and "esta mañana" are the morning.
  defineDayParser(
    'tomorrow|tomorow|tommorr?ow|tmrw?|mnn|mnna|(?<!\\b(?:la|esta|una|cada|media|(?:turno|horario) de) )manana',
    1,
  ),
  defineDayParser(
    'the (?:next|following) day|the day after(?= ?[.?!]|$)|(?:el|al) (?:dia siguiente|proximo dia)',
    1,
  ),
  defineDayParser('(?:the )?day after (?:tomorrow|tmrw?)|pasado manana', 2),
  // Spanish counts both ends: "de hoy en ocho" is a week from today.
  defineDayParser('(?:de )?hoy en 8(?: dias)?(?! [a-z]+s\\b)', 7),
  defineDayParser('yesterday|ayer', -1),
  defineDayParser('(?:the )?day before yesterday|anteayer|antier|antes de ayer', -2),
];

const futureOffsetParser = defineParser(
  `(?:in|within|after|en|dentro de) (?:about |unos |unas )?${DURATION}(?:'s?)?(?: time| from now)?`,
  (groups, { now }) => shiftDate(now, groups, 1),
);

const trailingOffsetParser = defineParser(
  `${DURATION} (?:(?<past>ago)|later|from now|despues(?! de)|mas tarde|(?:a partir de|desde) ahora)`,
  (groups, { now }) => shiftDate(now, groups, groups.past ? -1 : 1),
);

/** "Two weeks tomorrow", "a week today". */
const weeksFromDayParser = defineParser(
  '(?:in )?(?:(?<count>\\d\\d?) weeks|(?<!(?:times|once|twice) )(?:a|1) week) (?:today|(?<tomorrow>tomorrow))',
  ({ count = '1', tomorrow }, { today }) => toParts(addDays(today, Number(count) * 7 + (tomorrow ? 1 : 0))),
);

const pastOffsetParser = defineParser(`(?<!desde )hace ${DURATION}`, (groups, { now }) =>
  shiftDate(now, groups, -1),
);

const monthEndParser = defineParser(
  `(?:(?:the )?(?:end|last day) of|(?:fin|final|finales|ultimo dia) del?) (?:(?:the |this |este |(?<next>next ))?(?:month|mes)|(?<month>${MONTH})(?!(?: de)? \\d{4}))`,
  ({ next, month = '' }, { today }) => {
    const currentMonth = splitLocalDate(today).month;
    const monthCount = next ? 1 : ((MONTHS.get(month) ?? currentMonth) - currentMonth + 12) % 12;
    return toParts(getMonthRange(addMonths(today, monthCount)).to);
  },
);

/** `weekday` of the Monday-to-Sunday week that is `weekCount` weeks from today's. */
function findWeekdayInWeek(today: LocalDate, weekday: number, weekCount: number): LocalDate {
  return addDays(getWeekRange(today, MONDAY).from, weekCount * 7 + ((weekday + 6) % 7));
}

const weekendParser = defineParser(
  '(?:this|(?<next>next)|(?:at|on|over) the) weekend|(?:este|el) (?:fin de semana|finde)(?! pasado| que viene)',
  ({ next }, { today }) => {
    const saturday = findWeekdayInWeek(today, SATURDAY, next ? 1 : 0);
    return toParts(saturday < today ? today : saturday);
  },
);

/** Whether a weekday's spelling is here another word or part of a name: "sun cream", "Santo Domingo". */
function isWeekdayLookalike(word: string, { before, after }: Surroundings): boolean {
  if (
    /\b(?:black|good|cyber) $/.test(before) ||
    /^(?:'s| (?:times|roast|school|papers?|santo)\b)/.test(after)
  )
    return true;
  if (word === 'domingo') {
    const isSubject = before === '' && /^ (?:es|tiene|dice|dijo|me|vive|trabaja|cumple)\b/.test(after);
    return (
      isSubject ||
      /\b(?:a|con|para|santo|san|don|tio|call|with|to|(?<!(?:fin|final|tarde|noche) )de) $/.test(before)
    );
  }
  const hasNumberNext = /^,? (?:the |at |a las? )?\d/.test(after);
  if (word === 'mar') return !hasNumberNext;
  if (word === 'sun' || word === 'dom')
    return !hasNumberNext && !(hasDateMarker(before) && isPhraseEnd(after));
  if (word === 'sat' || word === 'wed') return !hasNumberNext && !hasDateMarker(before) && after !== '';
  return false;
}

const weekdayParser = defineParser(`(?<name>${WEEKDAY})`, ({ name = '' }, surroundings) =>
  isWeekdayLookalike(name, surroundings) ? null : { weekday: WEEKDAYS.get(name) },
);

/** A weekday with the words that choose its week, written before it or after it. */
function defineWeekdayParsers(
  prefix: string,
  suffix: string,
  findDate: (today: LocalDate, weekday: number) => LocalDate,
) {
  return [`(?:${prefix}) (?<name>${WEEKDAY})`, `(?<name>${WEEKDAY}),? (?:${suffix})`].map((source) =>
    defineParser(source, ({ name = '' }, { today, after }) => {
      if (after.startsWith("'s")) return null;
      return toParts(findDate(today, WEEKDAYS.get(name) ?? 0));
    }),
  );
}

const NEXT_WEEK =
  '(?:the )?(?:next|following) week|(?:la )?(?:proxima semana|siguiente semana|semana (?:que viene|proxima|siguiente))';
const LAST_WEEK = '(?:the )?(?:last|previous) week|(?:la )?semana (?:pasada|anterior)';
const THIS_WEEK = 'this week|esta semana';
const precedeWeekday = (week: string) => `(?:${week}),?(?: on| el)?`;
const followWeekday = (week: string) => `(?:of |de )?(?:${week})`;

const qualifiedWeekdayParsers = [
  ...defineWeekdayParsers(
    `next|following|proximo|siguiente|${precedeWeekday(NEXT_WEEK)}`,
    `que viene|proximo|siguiente|${followWeekday(NEXT_WEEK)}`,
    (today, weekday) => findWeekdayInWeek(today, weekday, 1),
  ),
  ...defineWeekdayParsers(precedeWeekday(THIS_WEEK), followWeekday(THIS_WEEK), (today, weekday) =>
    findWeekdayInWeek(today, weekday, 0),
  ),
  ...defineWeekdayParsers(precedeWeekday(LAST_WEEK), followWeekday(LAST_WEEK), (today, weekday) =>
    findWeekdayInWeek(today, weekday, -1),
  ),
  ...defineWeekdayParsers(
    '(?:this|the|on) coming|(?:this )?upcoming|este proximo',
    'coming',
    (today, weekday) => addDays(today, (weekday - getWeekday(today) + 7) % 7 || 7),
  ),
  ...defineWeekdayParsers('last|past|pasado', 'pasado', (today, weekday) =>
    addDays(today, -((getWeekday(today) - weekday + 7) % 7 || 7)),
  ),
];

const weekdayInWeeksParsers = [
  `(?<name>${WEEKDAY}),? (?:in |en |(?:de )?dentro de |(?=\\d+ weeks? from))(?<count>\\d\\d?) (?:weeks?|semanas?)(?: from (?:now|today))?`,
  `(?:in |en |dentro de )?(?<count>\\d\\d?) (?:weeks?|semanas?)(?: from (?:now|today))?,? (?:on|el) (?<name>${WEEKDAY})`,
].map((source) =>
  defineParser(source, ({ name = '', count }, { today }) =>
    toParts(findWeekdayInWeek(today, WEEKDAYS.get(name) ?? 0, Number(count))),
  ),
);

/** "The first Friday of July", "el último lunes del mes". */
const weekdayOfMonthParser = defineParser(
  `(?:(?<number>[1-4])(?:st|nd|rd|th)?|(?<word>primer|segundo|tercer|cuarto)|last|ultimo) (?<name>${WEEKDAY}) ` +
    `(?:of|in|del?) (?:(?<month>${MONTH})|(?<next>next month|proximo mes|mes que viene)|(?:the |this |este )?(?:month|mes))`,
  ({ number, word = '', name = '', month, next }, { today }) => {
    const position = Number(number ?? SPANISH_POSITIONS.indexOf(word) + 1);
    const monthStarts = Array.from({ length: 13 }, (_, index) =>
      addMonths(getMonthStart(today), index + (next ? 1 : 0)),
    );
    const date = monthStarts
      .filter((start) => month === undefined || splitLocalDate(start).month === MONTHS.get(month))
      .map((start) =>
        listDates(getMonthRange(start))
          .filter((day) => getWeekday(day) === WEEKDAYS.get(name))
          .at(position - 1),
      )
      .find((day) => day !== undefined && day >= today);
    return date ? toParts(date) : null;
  },
);

/** Dates that are stated relative to today. */
export const relativeParsers = [
  ...namedDayParsers,
  futureOffsetParser,
  trailingOffsetParser,
  weeksFromDayParser,
  pastOffsetParser,
  monthEndParser,
  weekendParser,
  weekdayParser,
  weekdayOfMonthParser,
  ...qualifiedWeekdayParsers,
  ...weekdayInWeeksParsers,
];
