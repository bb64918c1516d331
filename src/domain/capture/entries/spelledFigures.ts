import { buildAlternation, CARDINALS } from '../dates/vocabulary';
import { CURRENCY_WORD } from '../kinds/lexicon';
import { foldText } from './captureInput';

// prettier-ignore
const ADDENDS = new Map([
  ...CARDINALS,
  ...Object.entries({
    un: 1, cien: 100, ciento: 100, doscientos: 200, trescientos: 300, cuatrocientos: 400, quinientos: 500,
    seiscientos: 600, setecientos: 700, ochocientos: 800, novecientos: 900,
  }),
]);

const UNIT = `(?:${CURRENCY_WORD}|lit(?:ro|re|er)s?|gallons?|galones|km|kilometros|miles|millas)`;
const MULTIPLIERS = new Map(
  Object.entries({ thousand: 1e3, mil: 1e3, million: 1e6, millon: 1e6, millones: 1e6 }),
);
const MULTIPLIER = `(?:hundred|${buildAlternation(MULTIPLIERS)})`;
const WORD = `(?:${buildAlternation(ADDENDS)}|(?:a )?${MULTIPLIER}|\\d{1,3}(?= ${MULTIPLIER}\\b))\\b`;
// Digits may follow a multiplier, as in "2 mil 500".
const INTEGER = `${WORD}(?:(?:[ -]| and | y )${WORD}){0,9}(?:(?<=${MULTIPLIER}) (?:and )?\\d{1,3})?`;
const ANY_INTEGER = `(?:${INTEGER}|\\d{1,6})`;
const FIGURE = new RegExp(
  `(?<![\\w.,])(?<integer>${ANY_INTEGER})(?: (?<separator>point|coma|punto|con) (?<fraction>${ANY_INTEGER}))? (?<unit>${UNIT})\\b` +
    `(?: (?:con|and(?=.{1,16} cents))(?<=${CURRENCY_WORD} ...) (?<cents>${ANY_INTEGER})\\b(?! (?:de|${UNIT})\\b)(?: cent[a-z]+)?)?`,
  'g',
);

/** NaN when `words` are not one number, as "twelve fifty" is not: it can mean 12.50 or 1,250. */
function parseInteger(words: string): number {
  let total = 0;
  let value = 0;
  for (const word of words.split(/[ -](?:and |y )?/)) {
    if (Number.isNaN(value)) return NaN;
    const multiplier = MULTIPLIERS.get(word);
    if (multiplier) [total, value] = [total + (value || 1) * multiplier, 0];
    else if (word === 'hundred') value = (value || 1) * 100;
    else if (word !== 'a') {
      const addend = ADDENDS.get(word) ?? Number(word);
      const hasFreeDigits = value % 10 ** String(addend).length === 0 && value !== 10;
      value = hasFreeDigits ? value + addend : NaN;
    }
  }
  return total + value;
}

function formatFigure({
  integer = '',
  separator,
  fraction,
  unit,
  cents,
}: Record<string, string | undefined>) {
  // "Con cinco" counts cents, where "coma cinco" gives tenths.
  const digitCount = cents || separator === 'con' ? 2 : 1;
  const decimalWords = cents ?? fraction;
  const decimals = decimalWords ? `.${String(parseInteger(decimalWords)).padStart(digitCount, '0')}` : '';
  const digits = `${parseInteger(integer)}${decimals}`;
  return Number.isNaN(Number(digits)) ? null : `${digits} ${unit}`;
}

/** Rewrites dictated amounts, volumes and distances: "treinta y nueve euros con noventa" becomes "39.90 euros". */
export function writeFiguresInDigits(text: string): string {
  return [...foldText(text).matchAll(FIGURE)].reduceRight((result, { 0: words, index, groups = {} }) => {
    const figure = formatFigure(groups);
    return figure ? result.slice(0, index) + figure + result.slice(index + words.length) : result;
  }, text);
}
