import { normalizeText } from '../../../utils/text';
import type { QueryContext } from '../../context';
import { parseDateText, type DateTextOptions, type ParsedDate } from '../dates/parseDateText';
import type { KnownRecords } from '../knownRecords';
import { findPersonMention, type PersonMention } from '../personMention';
import { removeSpans } from '../textSpan';
import { findRepeat, hasUnsupportedRepeat, type RepeatPhrase } from './repeatPhrase';

export interface CaptureEnvironment extends Pick<QueryContext, 'now' | 'today' | 'settings'> {
  locale: string;
  known: KnownRecords;
}

/** What every entry reader starts from. */
export interface CaptureInput extends CaptureEnvironment {
  text: string;
  /** The first line, which holds the title, the date and the name. */
  line: string;
  /** `line` from `foldText`. */
  plainLine: string;
  /** The lines after the first. */
  details: string;
  mention: PersonMention | null;
  repeat: RepeatPhrase | null;
  /** The coming date in `line`. Its remainder also lacks the repeat phrase. */
  schedule: ParsedDate | null;
  /** `line` without its date and its repeat phrase. A repetition that tasks do not have keeps `line` whole. */
  subject: string;
}

/** Lower-cases and removes diacritics letter by letter, so that an index in the result is one in `text`. */
export function foldText(text: string): string {
  return text.replace(/[A-Z]+|[À-ž]/g, normalizeText).replace(/’/g, "'");
}

export function countWords(text: string): number {
  return text.split(' ').filter(Boolean).length;
}

/** `parseDateText` that never reads a known person's name as a date. */
export function findDate(
  text: string,
  { now, locale, known }: CaptureEnvironment,
  options: Pick<DateTextOptions, 'direction' | 'repeatPhrase'> = {},
): ParsedDate | null {
  return parseDateText(text, { now, locale, ...options, ignoredSpan: findPersonMention(text, known) });
}

export function buildCaptureInput(typedText: string, environment: CaptureEnvironment): CaptureInput {
  const text = typedText.normalize('NFC').trim();
  const [firstLine = '', ...otherLines] = text.split('\n');
  const line = firstLine.replace(/\s+/g, ' ').trim();
  const plainLine = foldText(line);
  const repeat = findRepeat(plainLine);
  const unrepeatedLine = repeat ? removeSpans(line, [repeat]) : line;
  const schedule = findDate(unrepeatedLine, environment, { repeatPhrase: repeat?.words });
  return {
    ...environment,
    text,
    line,
    plainLine,
    details: otherLines.join('\n').trim(),
    mention: findPersonMention(line, environment.known),
    repeat,
    schedule,
    subject: hasUnsupportedRepeat(plainLine) ? line : (schedule?.remainder ?? unrepeatedLine),
  };
}
