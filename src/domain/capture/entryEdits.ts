import type { CaptureEntry, CaptureTarget } from './captureEntry';

/** A change made on a chip. It lapses when further typing changes the value that it replaced. */
export interface EntryEdit {
  target: CaptureTarget;
  field: string;
  replacedJson: string;
  value: unknown;
}

function serializeField(entry: CaptureEntry, field: string): string {
  return JSON.stringify(Reflect.get(entry, field));
}

/** `entry` is the entry as read from the text, with no edit applied. */
export function createEdits(entry: CaptureEntry, changes: Partial<CaptureEntry>): EntryEdit[] {
  return Object.entries(changes).map(([field, value]) => ({
    target: entry.target,
    field,
    replacedJson: serializeField(entry, field),
    value,
  }));
}

export function applyEdits(entry: CaptureEntry, edits: readonly EntryEdit[]): CaptureEntry {
  const currentEdits = edits.filter(
    ({ target, field, replacedJson }) =>
      target === entry.target && replacedJson === serializeField(entry, field),
  );
  const editedEntry: CaptureEntry = {
    ...entry,
    ...Object.fromEntries(currentEdits.map(({ field, value }) => [field, value])),
  };
  if (editedEntry.target !== 'task' || editedEntry.date !== null) return editedEntry;
  return { ...editedEntry, title: editedEntry.undatedTitle, time: null, repeat: 'none' };
}
