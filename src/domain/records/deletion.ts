import type { QueryContext } from '../context';
import { DAY_MS } from '../dates/localDate';
import { deleteRecord, restoreRecord, type RecordChange } from './changes';
import { describeRecord, type RecordReference } from './collections';
import type { RecordDescription } from './defineCollection';
import type { DeletedRecord, Page } from './recordReader';
import { TOMBSTONE_RETENTION_DAYS } from './storedRecord';

export async function deleteWithChildren(
  { reader }: QueryContext,
  reference: RecordReference,
): Promise<RecordChange[]> {
  const children = await reader.listChildReferences(reference.id);
  return [reference, ...children].map(deleteRecord);
}

/** Children that were deleted on their own, before the parent, stay deleted. */
export async function restoreWithChildren(
  { reader }: QueryContext,
  { record, deletedAt }: DeletedRecord,
): Promise<RecordChange[]> {
  const children = await reader.listChildReferences(record.id, deletedAt);
  return [record, ...children].map(restoreRecord);
}

export interface TrashEntry extends DeletedRecord {
  /** Null for a record that users never see by itself, such as an unchecked routine log. */
  description: RecordDescription | null;
  remainingDays: number;
}

export async function listTrash(context: QueryContext, page: Page): Promise<TrashEntry[]> {
  const oldestMs = context.now.getTime() - TOMBSTONE_RETENTION_DAYS * DAY_MS;
  const deletedRecords = await context.reader.listDeletedRecords(new Date(oldestMs).toISOString(), page);
  return deletedRecords.map((entry) => ({
    ...entry,
    description: describeRecord(entry.record, context),
    remainingDays: Math.ceil((Date.parse(entry.deletedAt) - oldestMs) / DAY_MS),
  }));
}
