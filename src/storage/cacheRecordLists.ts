import type { CollectionName, RecordOf } from '../domain/records/collections';
import type { RecordFilter, RecordReader } from '../domain/records/recordReader';
import type { Connection } from './connection';

/**
 * Today's cards, the agenda and the insights ask for the same whole lists, such as every person.
 * This reads each such list once between writes. Pages and a parent's children are not kept.
 */
export function cacheRecordLists(reader: RecordReader, connection: Connection): RecordReader {
  const lists = new Map<string, Promise<unknown[]>>();
  connection.subscribeToTransactions(() => lists.clear());

  async function listRecords<Name extends CollectionName>(collection: Name, filter: RecordFilter<Name> = {}) {
    if (filter.limit !== undefined || filter.parentId !== undefined)
      return reader.listRecords(collection, filter);
    const key = JSON.stringify([collection, filter]);
    let list = lists.get(key);
    if (!list) {
      list = reader.listRecords(collection, filter);
      lists.set(key, list);
      list.catch(() => lists.delete(key));
    }
    // A copy, since callers sort in place.
    return [...(await list)] as RecordOf<Name>[];
  }

  return { ...reader, listRecords };
}
