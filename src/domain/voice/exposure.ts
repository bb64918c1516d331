import type { AreaKey } from '../areas/areaKeys';
import { getCollectionDefinition, type AnyRecord } from '../records/collections';
import { truncateText } from '../../utils/text';
import { buildDestinationUrl } from '../widget/links';

const MAX_EXPOSED_TITLE_LENGTH = 120;

export interface ExposurePolicy {
  includeHealthInVoice: boolean;
  enabledAreas: readonly AreaKey[];
}

/** What the system may know about a record. It never includes the record's body. */
export interface ExposedRecord {
  type: AnyRecord['collection'];
  id: string;
  title: string;
  url: string;
}

/**
 * The only path from a record to the catalog, Spotlight, the on-screen record and Handoff. Null when
 * `policy` hides the record. Derived records, such as dose logs, have no search document and never pass.
 */
export function exposeRecord(record: AnyRecord, policy: ExposurePolicy): ExposedRecord | null {
  const { collection, id } = record;
  const definition = getCollectionDefinition(collection);
  const document = definition.getSearchDocument(record);
  if (!document || !definition.area || !policy.enabledAreas.includes(definition.area)) return null;
  const isAllowed =
    document.sensitivity === 'general' ||
    (document.sensitivity === 'ownerHealth' && policy.includeHealthInVoice);
  if (!isAllowed) return null;
  return {
    type: collection,
    id,
    title: truncateText(document.title, MAX_EXPOSED_TITLE_LENGTH),
    url: buildDestinationUrl({ type: 'record', collection, id }),
  };
}
