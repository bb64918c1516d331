import { capitalizeText, truncateText } from '../../../utils/text';
import { parseTags } from '../../areas/notes/tags';
import { addDays } from '../../dates/localDate';
import { findOccurrence } from '../../dates/recurrence';
import type { CaptureEntry, EntryOf } from '../captureEntry';
import { foldText, type CaptureInput } from './captureInput';

const TASK_OPENING =
  /^(?:please )?(?:(?:to ?-?do|task|tarea|pendiente|reminder|recordatorio): ?|(?:remind me|remember|(?:don't|do not) forget|i need|i have|need) to |(?:recuerdame|acordarme de|no olvidar|tengo que|hay que) )/;
const NOTE_LABEL = /^(?:note|nota|idea|quote|cita|frase): ?/;
const HASHTAG = /(?<=^|\s)#[A-Za-zÀ-ž][\wÀ-ž-]*/g;
const MAX_NOTE_TITLE_LENGTH = 140;
const SHORTENED_TITLE_LENGTH = 60;

/** Keeps `text` whole when nothing else would be left. */
function removeOpening(text: string, pattern: RegExp): string {
  return text.slice(pattern.exec(foldText(text))?.[0].length ?? 0).trim() || text;
}

export function readTask({
  line,
  subject,
  details,
  schedule,
  repeat,
  mention,
  today,
}: CaptureInput): EntryOf<'task'> {
  const buildTitle = (text: string) => capitalizeText(removeOpening(text || line, TASK_OPENING));
  const firstDate = schedule?.date ?? (repeat && today);
  return {
    target: 'task',
    title: buildTitle(subject),
    undatedTitle: buildTitle(line),
    notes: details,
    date:
      firstDate && repeat?.rule === 'weekdays'
        ? findOccurrence(addDays(firstDate, -1), 'weekdays', firstDate)
        : firstDate,
    time: schedule?.time ?? null,
    repeat: repeat?.rule ?? 'none',
    personId: mention?.personId ?? null,
  };
}

/** The first line is the title. A long one is shortened, and the body then holds the whole text. */
export function readNote(
  { text, line, details }: CaptureInput,
  target: 'note' | 'idea' | 'quote',
): CaptureEntry {
  const title = removeOpening(line.replace(/(?: #[A-Za-zÀ-ž][\wÀ-ž-]*)+$/, ''), NOTE_LABEL);
  const tags = parseTags((text.match(HASHTAG) ?? []).join(''));
  if (title.length > MAX_NOTE_TITLE_LENGTH && target !== 'quote')
    return { target, title: truncateText(title, SHORTENED_TITLE_LENGTH), body: text, tags };
  // Without its label, "Idea: a podcast" would start in lower case.
  return { target, title: line.startsWith(title) ? title : capitalizeText(title), body: details, tags };
}
