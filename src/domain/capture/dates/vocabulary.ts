/** Every word here is lower-case and has no diacritics, like the text that `canonicalizeText` returns. */

/** Maps each word of `rows[index]`, separated by spaces, to `index + firstValue`. */
export function indexWords(rows: readonly string[], firstValue: number): Map<string, number> {
  return new Map(
    rows.flatMap((row, index) => row.split(' ').map((word) => [word, index + firstValue] as const)),
  );
}

/** A regular expression source that matches any key of `words`, longest first. */
export function buildAlternation(words: Map<string, unknown>): string {
  return `(?:${[...words.keys()].sort((left, right) => right.length - left.length).join('|')})`;
}

// prettier-ignore
export const CARDINALS = new Map([
  ...indexWords([
    'one uno', 'two dos', 'three tres', 'four cuatro', 'five cinco', 'six seis', 'seven siete', 'eight ocho',
    'nine nueve', 'ten diez', 'eleven once', 'twelve doce', 'thirteen trece', 'fourteen catorce', 'fifteen quince',
    'sixteen dieciseis', 'seventeen diecisiete', 'eighteen dieciocho', 'nineteen diecinueve', 'twenty veinte',
    'veintiuno veintiun veintiuna', 'veintidos', 'veintitres', 'veinticuatro', 'veinticinco', 'veintiseis',
    'veintisiete', 'veintiocho', 'veintinueve', 'thirty treinta',
  ], 1),
  ['forty', 40], ['cuarenta', 40], ['fifty', 50], ['cincuenta', 50], ['sixty', 60], ['sesenta', 60],
  ['seventy', 70], ['setenta', 70], ['eighty', 80], ['ochenta', 80], ['ninety', 90], ['noventa', 90],
]);

export const WEEKDAYS = indexWords(
  [
    'sunday sun domingo dom',
    'monday mon lunes lun',
    'tuesday tues tue martes mar',
    'wednesday weds wed miercoles mier mie',
    'thursday thurs thur thu jueves jue',
    'friday fri viernes vier vie',
    'saturday sat sabado sab',
  ],
  0,
);

export const MONTHS = indexWords(
  [
    'january jan enero ene',
    'february feb febrero',
    'march mar marzo',
    'april apr abril abr',
    'may mayo',
    'june jun junio',
    'july jul julio',
    'august aug agosto ago',
    'september sept sep septiembre setiembre',
    'october oct octubre',
    'november nov noviembre',
    'december dec diciembre dic',
  ],
  1,
);

export const WEEKDAY = buildAlternation(WEEKDAYS);
export const MONTH = buildAlternation(MONTHS);
export const ORDINAL_SUFFIX = '(?:st|nd|rd|th)';

const DATE_MARKER =
  /\b(?:on|by|until|till|before|due|next|this|coming|from|el|del|al|este|proximo|dia|hasta) $/;
const PHRASE_END = new RegExp(
  '^(?:$| ?[,.;:!?)@–—-](?!\\d)| (?:at|in|on|to|for|with|and|or|from|by|about|around|so|if|is|please|every|sharp|' +
    'this|next|today|tonight|tomorrow|morning|afternoon|evening|a|al|en|con|para|por|y|o|sin|sobre|es|este|esta|' +
    `el|del|de la|de cada|cada|hoy|manana|pasado|${WEEKDAY}|\\d{1,2}(?::\\d\\d| ?[ap]m| ?hs))\\b)`,
);

/** Whether the text before a match introduces a date, as "on" and "el" do. */
export function hasDateMarker(before: string): boolean {
  return DATE_MARKER.test(before);
}

/** False when the text after a number goes on to name what it counts, as in "the 2nd drawer". */
export function isPhraseEnd(after: string): boolean {
  return PHRASE_END.test(after);
}
