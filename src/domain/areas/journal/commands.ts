import type { CommandContext, QueryContext } from '../../context';
import type { Instant } from '../../dates/localDate';
import { CommandError } from '../../errors';
import { deleteRecord, putRecord, type RecordChange } from '../../records/changes';
import type { RecordOf } from '../../records/collections';
import { journalEntrySchema, type JournalFields } from './schema';

export type JournalEntry = RecordOf<'journalEntry'>;

/** An edit that has not been written to its entry yet. */
export interface JournalDraft extends JournalFields {
  editedAt: Instant;
}

export function isEntryBlank({ title, body }: JournalFields): boolean {
  return (title + body).trim() === '';
}

/** A blank entry is deleted, so its last text stays in the trash. */
export function saveJournalEntry({ t }: QueryContext, id: string, fields: JournalFields): RecordChange[] {
  if (isEntryBlank(fields)) return [deleteRecord({ collection: 'journalEntry', id })];
  const issue = journalEntrySchema.safeParse(fields).error?.issues.find(({ code }) => code === 'too_big');
  if (issue) {
    throw new CommandError(`${issue.path.join('.')} is too long: ${issue.message}`, {
      userMessage: t('journal.errors.tooLong'),
    });
  }
  return [putRecord('journalEntry', id, fields)];
}

/** When the entry changed after the draft, such as on another device, both versions are kept. */
export async function recoverJournalDraft(
  context: CommandContext,
  id: string,
  draft: JournalDraft,
): Promise<RecordChange[]> {
  const entry = await context.reader.getRecord('journalEntry', id);
  if (entry?.body === draft.body && entry.title === draft.title.trim() && entry.date === draft.date)
    return [];
  const isSuperseded = entry !== null && entry.updatedAt > draft.editedAt;
  return saveJournalEntry(context, isSuperseded ? context.createId() : id, draft);
}
