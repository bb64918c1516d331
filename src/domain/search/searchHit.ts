import type { AreaKey } from '../areas/areaKeys';
import { getCollectionDefinition, type AnyRecord } from '../records/collections';
import type { SearchDocument } from '../records/defineCollection';
import type { RecordReader } from '../records/recordReader';

export interface SearchHit {
  record: AnyRecord;
  area: AreaKey;
  document: SearchDocument;
  /** The title of the record that owns this one, such as a to-do's trip. Empty without one. */
  parentTitle: string;
}

function getSearchDocument(record: AnyRecord): SearchDocument | null {
  return getCollectionDefinition(record.collection).getSearchDocument(record);
}

function getParentId(record: AnyRecord): string | null {
  return getCollectionDefinition(record.collection).getIndexValues(record).parentId ?? null;
}

/** The records with these IDs and their indexed text, in the order of `ids`. */
export async function loadSearchHits(reader: RecordReader, ids: readonly string[]): Promise<SearchHit[]> {
  const records = await reader.getRecords(ids);
  const parentIds = [...new Set(records.flatMap((record) => getParentId(record) ?? []))];
  const parents = parentIds.length > 0 ? await reader.getRecords(parentIds) : [];
  return records.flatMap((record) => {
    const { area } = getCollectionDefinition(record.collection);
    const document = getSearchDocument(record);
    const parent = parents.find(({ id }) => id === getParentId(record));
    const parentTitle = (parent && getSearchDocument(parent)?.title) ?? '';
    return area && document ? [{ record, area, document, parentTitle }] : [];
  });
}
