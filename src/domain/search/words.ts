import { normalizeText } from '../../utils/text';

/** Splits `text` as the index does: runs of letters and digits, without case or accents. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}
