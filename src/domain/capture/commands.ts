import { countCodePoints } from '../../utils/text';
import type { CommandContext } from '../context';
import { CommandError } from '../errors';
import { putRecord, type RecordChange } from '../records/changes';
import { getCollectionDefinition, type FieldsOf } from '../records/collections';
import { analyzeCapture, MAX_CAPTURE_LENGTH, proposeTarget, readEntry } from './analyzeCapture';
import type { CaptureEntry } from './captureEntry';
import type { Classification } from './kinds/classifyByRules';
import { loadKnownRecords } from './knownRecords';
import { saveEntry } from './saveEntry';
import { CAPTURE_KINDS } from './schema';

export type CaptureSource = FieldsOf<'captureItem'>['source'];

interface Capture {
  text: string;
  source: CaptureSource;
  entry: CaptureEntry;
  classification: Classification;
}

function assertValidLength({ t }: CommandContext, text: string): void {
  const length = countCodePoints(text.trim());
  if (length >= 1 && length <= MAX_CAPTURE_LENGTH) return;
  throw new CommandError(`The length of text (${length}) must be from 1 to ${MAX_CAPTURE_LENGTH}`, {
    userMessage:
      length === 0 ? t('capture.errors.empty') : t('form.errors.tooLong', { maximum: MAX_CAPTURE_LENGTH }),
  });
}

/** No form stands between a capture and its record, so a figure that is out of range is refused here. */
function assertValidFields({ t }: CommandContext, change: RecordChange): void {
  if (change.type !== 'put') return;
  const { error } = getCollectionDefinition(change.collection).schema.safeParse(change.fields);
  if (error) throw new CommandError(error.message, { userMessage: t('capture.errors.outOfRange') });
}

/** Saves the entry, and a `captureItem` that keeps the original text. */
export async function saveCapture(
  context: CommandContext,
  { text, source, entry, classification }: Capture,
): Promise<RecordChange[]> {
  assertValidLength(context, text);
  const changes = await saveEntry(context, entry);
  changes.forEach((change) => assertValidFields(context, change));
  return [
    ...changes,
    putRecord('captureItem', context.createId(), {
      kind: CAPTURE_KINDS.find((kind) => kind === entry.target) ?? classification.kind,
      text,
      source,
      aiConfidence: classification.confidence,
      recordId: changes.at(-1)?.id ?? '',
    }),
  ];
}

/**
 * Files `text` with no screen, as the sheet would propose it. Nobody is there to correct an entry
 * that its area refuses, so that text is kept as a note.
 */
export async function captureText(
  context: CommandContext,
  text: string,
  source: CaptureSource,
): Promise<RecordChange[]> {
  assertValidLength(context, text);
  const { now, today, settings, formatter } = context;
  const known = await loadKnownRecords(context);
  const analysis = analyzeCapture(text.trim(), { now, today, settings, locale: formatter.locale, known });
  const { target, classification } = proposeTarget(analysis);
  try {
    return await saveCapture(context, { text, source, classification, entry: readEntry(analysis, target) });
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    return saveCapture(context, { text, source, classification, entry: readEntry(analysis, 'note') });
  }
}
