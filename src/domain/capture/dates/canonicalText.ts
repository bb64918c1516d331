import { normalizeText } from '../../../utils/text';
import { buildAlternation, indexWords, MONTH, WEEKDAY } from './vocabulary';

/** Text in the one spelling that the parsers read. */
export interface CanonicalText {
  text: string;
  /** For each index of `text`, and for its end, the index in the original text. */
  sourceIndexes: number[];
}

// prettier-ignore
const CARDINALS = new Map([
  ...indexWords([
    'one uno', 'two dos', 'three tres', 'four cuatro', 'five cinco', 'six seis', 'seven siete', 'eight ocho',
    'nine nueve', 'ten diez', 'eleven once', 'twelve doce', 'thirteen trece', 'fourteen catorce', 'fifteen quince',
    'sixteen dieciseis', 'seventeen diecisiete', 'eighteen dieciocho', 'nineteen diecinueve', 'twenty veinte',
    'veintiuno veintiun veintiuna', 'veintidos', 'veintitres', 'veinticuatro', 'veinticinco', 'veintiseis',
    'veintisiete', 'veintiocho', 'veintinueve', 'thirty treinta',
  ], 1),
  ['forty', 40], ['cuarenta', 40], ['fifty', 50], ['cincuenta', 50],
]);

// prettier-ignore
const ORDINALS = new Map([
  ...indexWords([
    'first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth', 'eleventh',
    'twelfth', 'thirteenth', 'fourteenth', 'fifteenth', 'sixteenth', 'seventeenth', 'eighteenth', 'nineteenth',
    'twentieth',
  ], 1),
  ['thirtieth', 30],
]);

const SPANISH_ORDINALS = indexWords(['primero primer', 'segundo', 'tercero tercer'], 1);
const TENS = 'twenty|thirty|forty|fifty|treinta|cuarenta|cincuenta';
const ONES = buildAlternation(new Map([...CARDINALS, ...ORDINALS].filter(([, value]) => value < 10)));

function spellInDigits([, tens = '', word = '']: RegExpMatchArray): string {
  const value = (CARDINALS.get(tens) ?? 0) + (CARDINALS.get(word) ?? ORDINALS.get(word) ?? 0);
  return ORDINALS.has(word) ? `${value}th` : String(value);
}

type Rewrite = readonly [pattern: RegExp, getReplacement: (match: RegExpMatchArray) => string];

const REWRITES: readonly Rewrite[] = [
  [/\s{2,}|[^\S ]/g, () => ' '],
  [/(\d)(?:\.?[º°ª](?! ?[cf]\b)|(?:er|ro|ero|do|to|mo|vo|no)\b)/g, ([, digit = '']) => digit],
  [/[À-ž\u0300-\u036f]|[A-Z]+/g, ([letters]) => normalizeText(letters)],
  [/’/g, () => "'"],
  [new RegExp(`\\b(${TENS})(?:[ -]| y )(${ONES})\\b`, 'g'), spellInDigits],
  // "At once" is English, and not eleven o'clock.
  [
    new RegExp(`\\b(?!(?<=at )once)()(${buildAlternation(new Map([...CARDINALS, ...ORDINALS]))})\\b`, 'g'),
    spellInDigits,
  ],
  [
    new RegExp(`\\b${buildAlternation(SPANISH_ORDINALS)}(?= (?:dia )?del? (?:${MONTH}|mes|cada)\\b)`, 'g'),
    ([word]) => String(SPANISH_ORDINALS.get(word)),
  ],
  [/\b(sabado|domingo)s\b/g, ([, weekday = '']) => weekday],
  [/\bla una\b/g, () => 'la 1'],
  [/\b2 (?:thousand|mil)(?: and)? (\d\d?)\b/g, ([, years]) => String(2000 + Number(years))],
  [/(?<=\d ?)([ap]) ?\.? ?m\b(?: ?\.)?/g, ([, letter]) => `${letter}m`],
  [/(?<=\d): (?=[0-5]\d\b)/g, () => ':'],
  [
    new RegExp(`\\b(?=[a-z]{3,4}\\.)(${MONTH}|${WEEKDAY})\\.(?= )`, 'g'),
    ([, abbreviation = '']) => abbreviation,
  ],
  [new RegExp(`(?<=\\d(?:th|st|nd|rd)?) (?:day|dia)(?= (?:of|del?) )`, 'g'), () => ''],
];

function applyRewrite(input: CanonicalText, [pattern, getReplacement]: Rewrite): CanonicalText {
  const matches = [...input.text.matchAll(pattern)];
  if (matches.length === 0) return input;
  const output: CanonicalText = { text: '', sourceIndexes: [] };
  let copiedLength = 0;
  for (const match of matches) {
    const keptText = input.text.slice(copiedLength, match.index) + getReplacement(match);
    output.text += keptText;
    output.sourceIndexes.push(...input.sourceIndexes.slice(copiedLength, copiedLength + keptText.length));
    copiedLength = match.index + match[0].length;
  }
  output.text += input.text.slice(copiedLength);
  output.sourceIndexes.push(...input.sourceIndexes.slice(copiedLength));
  return output;
}

/** Lower-cases `text`, removes diacritics and writes numbers in digits. No rewrite makes the text longer. */
export function canonicalizeText(text: string): CanonicalText {
  const sourceIndexes = Array.from({ length: text.length + 1 }, (_, index) => index);
  return REWRITES.reduce(applyRewrite, { text, sourceIndexes });
}
