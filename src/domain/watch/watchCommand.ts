import { z } from 'zod';

import { truncateText } from '../../utils/text';
import { MAX_CAPTURE_LENGTH } from '../capture/analyzeCapture';
import type { CommandContext } from '../context';
import { deriveRecordId, putRecord, type RecordChange } from '../records/changes';
import { instantSchema } from '../records/fieldSchemas';
import { runVoiceActionOnce } from '../voice/commands';
import { checkOffSchema } from '../widget/snapshot';

const NOTE_TITLE_LENGTH = 60;

const baseSchema = z.object({ id: z.guid(), createdAt: instantSchema });
const captureSchema = baseSchema.extend({ type: z.literal('capture'), text: z.string().trim().min(1) });
const commandSchema = z.discriminatedUnion('type', [
  baseSchema.extend({ type: z.literal('checkOff'), checkOff: checkOffSchema }),
  captureSchema,
]);

/** targets/watch/Model/WatchCommand.swift encodes it. */
export type WatchCommand = z.output<typeof commandSchema>;

export function parseWatchCommand(json: string): WatchCommand | null {
  try {
    return commandSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Files a dictation once, as of the time that it was spoken. One that is too long for Capture becomes a note. */
export async function saveWatchCapture(
  context: CommandContext,
  { id, createdAt, text }: z.output<typeof captureSchema>,
): Promise<RecordChange[]> {
  if (text.length <= MAX_CAPTURE_LENGTH) {
    return runVoiceActionOnce(context, { type: 'capture', id, spokenAt: createdAt, text }, 'watch');
  }
  const noteId = deriveRecordId('note', id);
  if (await context.reader.getRecord('note', noteId)) return [];
  return [putRecord('note', noteId, { title: truncateText(text, NOTE_TITLE_LENGTH), body: text })];
}
