import { compareStrings } from '../../utils/collections';
import { getCollectionDefinition, type CollectionName, type RecordOf } from './collections';
import type { Page, RecordReader } from './recordReader';

// Sorts after every date.
const MISSING_DATE = '~';

export interface RankedList<Name extends CollectionName> {
  collection: Name;
  parentId?: string;
  /** Lower ranks come first. */
  getRank?(record: RecordOf<Name>): number;
}

/** Every active record by rank, then by date, with the undated ones last in their rank. */
export async function listRankedRecords<Name extends CollectionName>(
  reader: RecordReader,
  { collection, parentId, getRank = () => 0 }: RankedList<Name>,
): Promise<RecordOf<Name>[]> {
  const { getIndexValues } = getCollectionDefinition(collection);
  const getDate = (record: RecordOf<Name>) => getIndexValues(record).date ?? MISSING_DATE;
  const records = await reader.listRecords(collection, { parentId, isActive: true });
  return records.sort(
    (left, right) => getRank(left) - getRank(right) || compareStrings(getDate(left), getDate(right)),
  );
}

/** One page of `listRankedRecords` followed by the history, which is newest first. */
export async function listRankedThenHistory<Name extends CollectionName>(
  reader: RecordReader,
  list: RankedList<Name>,
  { limit, offset }: Page,
): Promise<RecordOf<Name>[]> {
  const activeRecords = await listRankedRecords(reader, list);
  const activePage = activeRecords.slice(offset, offset + limit);
  const historyPage = await reader.listRecords(list.collection, {
    parentId: list.parentId,
    isActive: false,
    order: 'desc',
    limit: limit - activePage.length,
    offset: Math.max(0, offset - activeRecords.length),
  });
  return [...activePage, ...historyPage];
}

/** The first record of `listRankedThenHistory`, which is the one that a card on Today shows. */
export async function findFirstRanked<Name extends CollectionName>(
  reader: RecordReader,
  list: RankedList<Name>,
): Promise<RecordOf<Name> | null> {
  const [record] = await listRankedThenHistory(reader, list, { limit: 1, offset: 0 });
  return record ?? null;
}
