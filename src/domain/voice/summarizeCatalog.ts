import type { QueryContext } from '../context';
import { getCollectionDefinition } from '../records/collections';
import { buildEntities, CATALOG_TYPES, type CatalogType } from './catalog';
import type { ExposurePolicy } from './exposure';

const EXAMPLE_COUNT = 3;

export interface TypeSummary {
  type: CatalogType;
  recordCount: number;
  exampleTitles: string[];
}

async function summarizeType(
  context: QueryContext,
  policy: ExposurePolicy,
  type: CatalogType,
): Promise<TypeSummary> {
  const { reader } = context;
  // Only health records are hidden one by one. For any other type, the examples stand for all.
  const isReadInFull = getCollectionDefinition(type).area === 'health';
  const limit = isReadInFull ? undefined : EXAMPLE_COUNT;
  const records = await reader.listRecords(type, { order: 'desc', limit });
  const entities = await buildEntities(context, policy, type, records);
  return {
    type,
    recordCount: isReadInFull || entities.length === 0 ? entities.length : await reader.countRecords(type),
    exampleTitles: entities.slice(0, EXAMPLE_COUNT).map(({ title }) => title),
  };
}

/** The types of record that the catalog holds under `policy`, without building it. */
export async function summarizeCatalog(
  context: QueryContext,
  policy: ExposurePolicy,
): Promise<TypeSummary[]> {
  const summaries = await Promise.all(CATALOG_TYPES.map((type) => summarizeType(context, policy, type)));
  return summaries.filter(({ recordCount }) => recordCount > 0);
}
