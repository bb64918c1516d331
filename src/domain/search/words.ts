import { normalizeText } from '../../utils/text';

// Explicit ranges, because `\p{L}` is a build option of Hermes and throws where it is off. They cover
// Latin, Greek to Greek Extended, kana to Hangul, and the later ideographs, and leave out emoji.
export const LETTER_RANGES = 'A-Za-zªµºÀ-ÖØ-öø-ʯ\\u0370-\\u1fff\\u3041-\\ud7a3\\uf900-\\ufaff';
export const WORD_PATTERN = new RegExp(`[\\d${LETTER_RANGES}]+`, 'g');

/** Splits `text` as the index does: runs of letters and digits, without case or accents. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(WORD_PATTERN) ?? [];
}
