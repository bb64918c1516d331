import { normalizeText } from '../../../utils/text';
import { buildAlternation, CARDINALS, indexWords, MONTH, WEEKDAY } from './vocabulary';

/** Text in the one spelling that the parsers read. */
export interface CanonicalText {
  text: string;
  /** For each index of `text`, and for its end, the index in the original text. */
  sourceIndexes: number[];
}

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
const TENS = buildAlternation(new Map([...CARDINALS].filter(([, value]) => value >= 20 && value % 10 === 0)));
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
  [/\b(sabado|domingo|(?:mon|tues|wednes|thurs|fri|satur|sun)day)s\b/g, ([, weekday = '']) => weekday],
  [/\b(?:an|una) (?=hour\b|hora\b)/g, () => '1 '],
  [/\b(?:half 1 hour|half hour|media hora)\b/g, () => '30 min'],
  [
    /\b(?:(3) |a |un )?(?:quarters? of 1 hour|cuartos? de hora)\b/g,
    ([, count = '1']) => `${Number(count) * 15} min`,
  ],
  [
    /\b(?<!las? )(?:(\d) |(?<!\d ))(?:hours? and a half|and a half hours|horas? y (?:media|(cuarto)))\b/g,
    ([, hours = '1', quarter]) => `${Number(hours) * 60 + (quarter ? 15 : 30)} min`,
  ],
  [/(?<=\d) and a half(?= min)/g, () => '.5'],
  [/(?<=\bat \d\d?) oh? (?=\d\b)/g, () => ':0'],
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
