import type { AreaKey } from '../areas/areaKeys';
import { getCollectionDefinition, type AnyRecord } from '../records/collections';
import type { SearchDocument } from '../records/defineCollection';
import type { RecordReader } from '../records/recordReader';

export interface SearchHit {
  record: AnyRecord;
  area: AreaKey;
  document: SearchDocument;
}

/** The records with these IDs and their indexed text, in the order of `ids`. */
export async function loadSearchHits(reader: RecordReader, ids: readonly string[]): Promise<SearchHit[]> {
  const records = await reader.getRecords(ids);
  return records.flatMap((record) => {
    const definition = getCollectionDefinition(record.collection);
    const document = definition.getSearchDocument(record);
    return definition.area && document ? [{ record, area: definition.area, document }] : [];
  });
}
