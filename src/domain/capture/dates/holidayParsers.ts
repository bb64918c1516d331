import { addDays, buildLocalDate, getWeekday, splitLocalDate, type LocalDate } from '../../dates/localDate';
import { defineParser, toParts } from './defineParser';
import { isPhraseEnd } from './vocabulary';

/** Gregorian Easter Sunday, by Oudin's algorithm. */
function calculateEaster(year: number): LocalDate {
  const century = Math.floor(year / 100);
  const cycleYear = year % 19;
  const epact =
    (century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25) + 19 * cycleYear + 15) % 30;
  const isShortened = epact === 29 || (epact === 28 && cycleYear > 10);
  const fullMoon = addDays(buildLocalDate(year, 3, 21), epact - Number(isShortened));
  return addDays(fullMoon, 7 - getWeekday(fullMoon));
}

function calculateThanksgiving(year: number): LocalDate {
  const earliestDate = buildLocalDate(year, 11, 22);
  return addDays(earliestDate, (11 - getWeekday(earliestDate)) % 7);
}

const fixDate = (month: number, day: number) => (year: number) => buildLocalDate(year, month, day);

/** Holidays whose date depends on the country, such as Mother's Day, are left out. */
const HOLIDAYS: readonly [source: string, getDate: (year: number) => LocalDate][] = [
  ["new year'?s(?: day)?|ano nuevo", fixDate(1, 1)],
  ['reyes(?: magos)?', fixDate(1, 6)],
  ["(?:st\\.? )?valentine'?s(?: day)?|san valentin", fixDate(2, 14)],
  ["(?:st\\.?|saint) patrick'?s day|san patricio", fixDate(3, 17)],
  ['earth day|dia de la tierra', fixDate(4, 22)],
  [
    "may day|(?:international )?workers'? day|dia (?:internacional )?(?:del trabaj(?:o|ador)|de los trabajadores)",
    fixDate(5, 1),
  ],
  ['halloween', fixDate(10, 31)],
  ['christmas eve|nochebuena', fixDate(12, 24)],
  ['(?:christmas|xmas)(?: day)?|navidad', fixDate(12, 25)],
  ['boxing day', fixDate(12, 26)],
  ["new year'?s eve|nochevieja", fixDate(12, 31)],
  ['good friday|viernes santo', (year) => addDays(calculateEaster(year), -2)],
  ['easter(?: sunday| day)?|(?:domingo de )?pascuas?', calculateEaster],
  ['easter monday|lunes de pascua', (year) => addDays(calculateEaster(year), 1)],
  ['thanksgiving(?: day)?|accion de gracias', calculateThanksgiving],
  ['black friday|viernes negro', (year) => addDays(calculateThanksgiving(year), 1)],
];

const HOLIDAY_MARKER =
  /\b(?:on|by|until|before|after|next|this|following|en|el|hasta|esta|proxim[ao]|(?:antes|despues) de) $/;

/** A holiday is a date in "on Christmas" and "Christmas Day", but not in "Christmas lights". */
export const holidayParsers = HOLIDAYS.map(([source, getDate]) =>
  defineParser(
    `(?<name>(?:dia de )?(?:${source}))(?: (?:of |del? )?(?<year>20\\d\\d))?`,
    ({ name = '', year }, context) => {
      const isDate =
        year !== undefined || /\b(?:day|dia|eve)\b/.test(name) || HOLIDAY_MARKER.test(context.before);
      if (!isDate || !isPhraseEnd(context.after)) return null;
      if (year) return toParts(getDate(Number(year)));
      const currentYear = splitLocalDate(context.today).year;
      return toParts(getDate(getDate(currentYear) < context.today ? currentYear + 1 : currentYear));
    },
  ),
);
