import { normalizeText } from '../../../utils/text';

/** Reads "home, #Recipes" as two tags. A repeat that differs only in case or accents is dropped. */
export function parseTags(text: string): string[] {
  const tags = text
    .split(/[,#\n]/)
    .map((tag) => tag.trim())
    .filter(Boolean);
  return tags.filter(
    (tag, index) => tags.findIndex((other) => normalizeText(other) === normalizeText(tag)) === index,
  );
}
