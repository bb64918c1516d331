import type { QueryContext } from '../context';
import { CommandError } from '../errors';
import type { CollectionName, RecordOf } from './collections';

/** The record that a command depends on. Throws `CommandError` when it is missing or deleted. */
export async function requireRecord<Name extends CollectionName>(
  { reader, t }: QueryContext,
  collection: Name,
  id: string,
): Promise<RecordOf<Name>> {
  const record = await reader.getRecord(collection, id);
  if (record) return record;
  throw new CommandError(`No record in collection "${collection}" has id "${id}"`, {
    userMessage: t('record.missingMessage'),
  });
}
