import { v5 as createNameBasedUuid } from 'uuid';

import type { CollectionName, InputOf, RecordReference } from './collections';

export type RecordChange = RecordReference &
  (
    | { type: 'put'; fields: object }
    | { type: 'patch'; fields: object }
    | { type: 'delete' }
    | { type: 'restore' }
  );

/** Creates the record, or replaces the fields of an existing or deleted one. */
export function putRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: InputOf<Name>,
): RecordChange {
  return { type: 'put', collection, id, fields };
}

/** Sets some fields. Has no effect on a record that is missing or deleted. */
export function patchRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: Partial<InputOf<Name>>,
): RecordChange {
  return { type: 'patch', collection, id, fields };
}

export function deleteRecord({ collection, id }: RecordReference): RecordChange {
  return { type: 'delete', collection, id };
}

export function restoreRecord({ collection, id }: RecordReference): RecordChange {
  return { type: 'restore', collection, id };
}

const DERIVED_ID_NAMESPACE = '6f1c2f0e-5d0b-4a57-9a39-0c7e6d1b8a42';

/** The same `parts` give the same UUID on every device, so two devices write one occurrence record. */
export function deriveRecordId(collection: CollectionName, ...parts: string[]): string {
  return createNameBasedUuid(JSON.stringify([collection, ...parts]), DERIVED_ID_NAMESPACE);
}
