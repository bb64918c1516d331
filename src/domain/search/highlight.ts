import { normalizeText } from '../../utils/text';
import { WORD_PATTERN } from './words';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

interface TextRange {
  start: number;
  end: number;
}

const EXCERPT_LEAD_FRACTION = 0.25;

/** The start of each word of `text` that begins with one of the normalized `terms`. */
function* findMatches(text: string, terms: readonly string[]): Generator<TextRange, undefined> {
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    const normalizedWord = normalizeText(word);
    const lengths = terms.filter((term) => normalizedWord.startsWith(term)).map((term) => term.length);
    if (lengths.length > 0) yield { start: index, end: index + Math.min(word.length, Math.max(...lengths)) };
  }
}

export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  // Composed, an accented letter has the same length as its normalized form.
  const composedText = text.normalize('NFC');
  const segments: TextSegment[] = [];
  let position = 0;
  for (const { start, end } of findMatches(composedText, terms)) {
    segments.push(
      { text: composedText.slice(position, start), isMatch: false },
      { text: composedText.slice(start, end), isMatch: true },
    );
    position = end;
  }
  segments.push({ text: composedText.slice(position), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** About `maxLength` characters of `text` on one line, around its first match or else from its start. */
export function createExcerpt(text: string, terms: readonly string[], maxLength: number): string {
  const line = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (line.length <= maxLength) return line;
  const matchStart = findMatches(line, terms).next().value?.start ?? 0;
  const earliestStart = matchStart - Math.floor(maxLength * EXCERPT_LEAD_FRACTION);
  const wordStart = line.indexOf(' ', earliestStart) + 1 || matchStart;
  const start = earliestStart > 0 ? Math.min(wordStart, matchStart) : 0;
  const end = start + maxLength;
  return `${start > 0 ? '…' : ''}${line.slice(start, end).trim()}${end < line.length ? '…' : ''}`;
}

export function hasMatch(text: string, terms: readonly string[]): boolean {
  return !findMatches(text.normalize('NFC'), terms).next().done;
}
