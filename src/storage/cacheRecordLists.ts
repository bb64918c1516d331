import type { RecordReader } from '../domain/records/recordReader';
import type { Connection } from './connection';

/**
 * Today's cards, the agenda and the insights ask for the same whole lists, such as every person.
 * This reads each such list once between writes. Pages and a parent's children are not kept.
 */
export function cacheRecordLists(reader: RecordReader, connection: Connection): RecordReader {
  const lists = new Map<string, Promise<unknown[]>>();
  connection.subscribeToTransactions(() => lists.clear());

  async function readOnce<Item>(keyParts: unknown[], readList: () => Promise<Item[]>): Promise<Item[]> {
    const key = JSON.stringify(keyParts);
    let list = lists.get(key);
    if (!list) {
      list = readList();
      lists.set(key, list);
      list.catch(() => lists.delete(key));
    }
    // A copy, since callers sort in place.
    return [...(await list)] as Item[];
  }

  return {
    ...reader,
    listRecords(collection, filter = {}) {
      const readList = () => reader.listRecords(collection, filter);
      const isWholeList = filter.limit === undefined && filter.parentId === undefined;
      return isWholeList ? readOnce(['records', collection, filter], readList) : readList();
    },
    listChildMonthRuns: (collection, parentIds) =>
      readOnce(['monthRuns', collection, parentIds], () => reader.listChildMonthRuns(collection, parentIds)),
    listInactiveWithoutChild: (collection, childCollection) =>
      readOnce(['withoutChild', collection, childCollection], () =>
        reader.listInactiveWithoutChild(collection, childCollection),
      ),
  };
}
