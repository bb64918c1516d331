import { z } from 'zod';

import {
  recoverJournalDraft,
  saveJournalEntry,
  type JournalDraft,
} from '../../domain/areas/journal/commands';
import type { JournalFields } from '../../domain/areas/journal/schema';
import { instantSchema, localDateSchema } from '../../domain/records/fieldSchemas';
import { defineDeviceValue } from '../deviceValues';
import type { Runtime } from '../runtime';

// The text has no length limit here: a draft that is too long to save must still be retained.
const draftSchema = z.object({
  date: localDateSchema,
  title: z.string(),
  body: z.string(),
  editedAt: instantSchema,
});

/** By entry ID. A draft is stored on every keystroke and removed once its entry has been written. */
export const journalDraftsValue = defineDeviceValue('journalDrafts', z.record(z.string(), draftSchema), {});

/** On a failed write the draft stays in memory, and the write of the entry reports a full disk. */
function storeDrafts({ deviceValues }: Runtime, drafts: Record<string, JournalDraft>): Promise<void> {
  return deviceValues.set(journalDraftsValue, drafts).catch(() => undefined);
}

export function getJournalDraft({ deviceValues }: Runtime, id: string): JournalDraft | undefined {
  const drafts = deviceValues.get(journalDraftsValue);
  return Object.hasOwn(drafts, id) ? drafts[id] : undefined;
}

export function storeJournalDraft(runtime: Runtime, id: string, fields: JournalFields): Promise<void> {
  const draft = { ...fields, editedAt: runtime.services.getNow().toISOString() };
  return storeDrafts(runtime, { ...runtime.deviceValues.get(journalDraftsValue), [id]: draft });
}

/** A newer draft, typed while `writtenDraft` was being written, is retained. */
async function removeDraft(runtime: Runtime, writtenDraft: JournalDraft): Promise<void> {
  const drafts = Object.entries(runtime.deviceValues.get(journalDraftsValue));
  await storeDrafts(runtime, Object.fromEntries(drafts.filter(([, draft]) => draft !== writtenDraft)));
}

/** Writes the draft of `id`, if there is one, to its entry. On failure it rejects and retains the draft. */
export async function commitJournalDraft(runtime: Runtime, id: string): Promise<void> {
  const draft = getJournalDraft(runtime, id);
  if (!draft) return;
  await runtime.commitChanges((context) => saveJournalEntry(context, id, draft));
  await removeDraft(runtime, draft);
}

/** Writes the drafts that an earlier process left. One that fails is retained, and the journal lists it. */
export async function recoverJournalDrafts(runtime: Runtime): Promise<void> {
  const drafts = Object.entries(runtime.deviceValues.get(journalDraftsValue));
  await Promise.allSettled(
    drafts.map(async ([id, draft]) => {
      await runtime.commitChanges((context) => recoverJournalDraft(context, id, draft));
      await removeDraft(runtime, draft);
    }),
  );
}
