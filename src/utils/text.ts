/** Lower-cases `text` and removes diacritics, for matching and sorting. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The length that the record schemas measure: an emoji such as 🎉 counts once. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Joins the non-empty parts of a subtitle with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `text` on one line, cut to `maxLength` code points with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  // The first slice keeps the cost independent of the length of `text`.
  const codePoints = [
    ...text
      .trim()
      .slice(0, (maxLength + 1) * 4)
      .replace(/\s+/g, ' '),
  ];
  return codePoints.length > maxLength
    ? `${codePoints.slice(0, maxLength).join('').trimEnd()}…`
    : codePoints.join('');
}

/** Replaces the spaces of `text` with no-break spaces, so that it wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
