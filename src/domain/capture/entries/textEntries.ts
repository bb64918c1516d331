import { capitalizeText, truncateText } from '../../../utils/text';
import { parseTags } from '../../areas/notes/tags';
import { addDays } from '../../dates/localDate';
import { findOccurrence } from '../../dates/recurrence';
import type { EntryOf } from '../captureEntry';
import { ACTION_VERB, FILLER_WORDS } from '../kinds/lexicon';
import { splitQuote } from '../splitQuote';
import { foldText, type CaptureInput } from './captureInput';

const TASK_LABEL = '(?:to ?-?do|task|tarea|pendiente|reminder|recordatorio): ?';
const TASK_REQUEST = [
  "(?:(?:can|could) you (?:please )?)?remind me (?:to|about|that(?= i ))|(?:remember|make sure|i'?ve got|(?:don'?t|do not) forget) to",
  '(?:(?:i|we) (?:really |still )?(?:need|have)|need) to|(?:i )?gotta',
  '(?:recuerdame|recordame|recordarme)(?: que(?= tengo ))?|(?:avisame|acordarme) de|no olvidar(?:me de)?',
  'q(?:ue)? no se me olvide|no te olvides de|(?:tengo|tenemos|hay) q(?:ue)?',
].join('|');
/** These also open a title of their own, such as "necesito pilas", so they go only before a verb. */
const TASK_MODAL = 'i (?:must|should)(?: really)?|me toca|necesito|debo|deberia|recordar|apunta|anota';
const TASK_OPENING = new RegExp(
  `^${FILLER_WORDS}(?:(?:${TASK_LABEL}|(?:${TASK_REQUEST}) )+|(?:(?:${TASK_MODAL}) )?(?=${ACTION_VERB}\\b))`,
);
const NOTE_LABEL = /^(?:note|nota|idea|quote|cita|frase): ?/;
const HASHTAG = /(?<=^|\s)#[A-Za-zÀ-ž][\wÀ-ž-]*/g;
const TRAILING_HASHTAGS = /(?: #[A-Za-zÀ-ž][\wÀ-ž-]*)+$/;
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

const readTags = (text: string) => parseTags((text.match(HASHTAG) ?? []).join(''));
const removeLabelAndTags = (text: string) => removeOpening(text.replace(TRAILING_HASHTAGS, ''), NOTE_LABEL);

/** Without its label, "Idea: a podcast" would start in lower case. */
const buildNoteTitle = (words: string, text: string) =>
  text.startsWith(words) ? words : capitalizeText(words);

/** The first line is the title. A long one is shortened, and the body then holds the whole text. */
export function readNote(
  { text, line, details }: CaptureInput,
  target: 'note' | 'idea',
): EntryOf<'note' | 'idea'> {
  const title = buildNoteTitle(removeLabelAndTags(line), line);
  const tags = readTags(text);
  return title.length > MAX_NOTE_TITLE_LENGTH
    ? { target, title: truncateText(title, SHORTENED_TITLE_LENGTH), body: text, tags }
    : { target, title, body: details, tags };
}

/** The title holds every line of the quotation, and the body its author. */
export function readQuote({ text }: CaptureInput): EntryOf<'quote'> {
  const { words, author } = splitQuote(removeLabelAndTags(text));
  return { target: 'quote', title: buildNoteTitle(words, text), body: author, tags: readTags(text) };
}
