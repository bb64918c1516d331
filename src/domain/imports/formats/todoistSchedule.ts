import { parseDateText } from '../../capture/dates/parseDateText';
import { foldText } from '../../capture/entries/captureInput';
import { findRepeat } from '../../capture/entries/repeatPhrase';
import { removeSpans } from '../../capture/textSpan';
import { addDays } from '../../dates/localDate';
import { findOccurrence } from '../../dates/recurrence';
import type { FieldsOf } from '../../records/collections';
import { cleanTitle } from '../importText';
import type { DateOrder, ParseContext } from '../importTypes';
import { DATE_ORDER_LOCALES } from '../table/dateCells';

export type Schedule = Pick<FieldsOf<'task'>, 'dueDate' | 'dueTime' | 'repeat'>;

const MAX_DATE_TEXT_LENGTH = 100;
const REPEAT_WORD = /\b(?:every|cada)\b/;
/** Tasks have no last date, and the date parser would take it for the first. */
const END_CONDITION = /\b(?:until|ending|hasta|for \d)/;
const START_WORD = /\b(?:starting|empezando)\b/;

/** Spells Todoist's shorthand as Capture does. */
function expandShorthand(text: string): string {
  return text
    .replace(/^(?:every!|ev!?) /, 'every ')
    .replace(/^cada! /, 'cada ')
    .replace(/^every (\d{1,2}(?:st|nd|rd|th))$/, 'every month on the $1')
    .replace(START_WORD, 'from');
}

/** Null when any part of `dateText` is not understood, as in "every 3 days". */
export function parseSchedule(
  dateText: string,
  order: DateOrder,
  { now, today }: ParseContext,
): Schedule | null {
  if (dateText.length > MAX_DATE_TEXT_LENGTH) return null;
  const text = expandShorthand(foldText(cleanTitle(dateText)));
  const repeat = findRepeat(text);
  if (repeat ? END_CONDITION.test(text) : REPEAT_WORD.test(text)) return null;

  const startText = repeat ? removeSpans(text, [repeat]) : text;
  const start = parseDateText(startText, { now, locale: DATE_ORDER_LOCALES[order] });
  if ((start?.remainder ?? startText) !== '') return null;

  const date = start?.date ?? today;
  return {
    dueDate: repeat?.rule === 'weekdays' ? findOccurrence(addDays(date, -1), 'weekdays', date) : date,
    dueTime: start?.time ?? null,
    repeat: repeat?.rule ?? 'none',
  };
}
