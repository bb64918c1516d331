import type { QueryContext } from '../../context';
import { assertNotFuture } from '../../dates/assertNotFuture';
import { putRecord, type RecordChange } from '../../records/changes';
import type { InputOf, RecordOf } from '../../records/collections';

export type LibraryItem = RecordOf<'libraryItem'>;

/** Only a finished item has `finishedOn`, which defaults to today. */
export function saveLibraryItem(
  { t, today }: QueryContext,
  id: string,
  fields: InputOf<'libraryItem'>,
): RecordChange[] {
  const finishedOn = fields.status === 'finished' ? (fields.finishedOn ?? today) : null;
  assertNotFuture(finishedOn, today, { field: 'finishedOn', userMessage: t('library.errors.futureDate') });
  return [putRecord('libraryItem', id, { ...fields, finishedOn })];
}

export async function setLibraryStatus(
  context: QueryContext,
  id: string,
  status: LibraryItem['status'],
): Promise<RecordChange[]> {
  const item = await context.reader.getRecord('libraryItem', id);
  return item ? saveLibraryItem(context, id, { ...item, status }) : [];
}
