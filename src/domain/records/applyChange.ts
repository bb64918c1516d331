import type { Instant } from '../dates/localDate';
import { deleteRecord, restoreRecord, type RecordChange } from './changes';
import { getCollectionDefinition, toReference } from './collections';
import type { StoredRecord } from './storedRecord';

export interface AppliedChange {
  record: StoredRecord;
  inverseChange: RecordChange;
}

/** Always later than `previous`, so an edit wins over what it replaces even when the clock is behind. */
export function getNextTimestamp(now: Date, previous: Instant | undefined): Instant {
  return new Date(Math.max(now.getTime(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

/** Throws a ZodError for invalid fields. Fields that this version does not know are retained. */
function mergeFields(change: RecordChange, previousData: object, fields: object): StoredRecord['data'] {
  return { ...previousData, ...getCollectionDefinition(change.collection).schema.parse(fields) };
}

/** The record after `change`, or null when the change has no effect. */
export function applyChange(
  previous: StoredRecord | undefined,
  change: RecordChange,
  now: Date,
): AppliedChange | null {
  const reference = toReference(change);
  const updatedAt = getNextTimestamp(now, previous?.updatedAt);

  if (change.type === 'put') {
    const data = mergeFields(change, previous?.data ?? {}, change.fields);
    const isExisting = previous?.deletedAt === null;
    return {
      record: { ...reference, createdAt: previous?.createdAt ?? updatedAt, updatedAt, deletedAt: null, data },
      inverseChange: isExisting ? { ...change, fields: previous.data } : deleteRecord(reference),
    };
  }
  if (!previous) return null;

  if (change.type === 'restore') {
    if (previous.deletedAt === null) return null;
    return { record: { ...previous, updatedAt, deletedAt: null }, inverseChange: deleteRecord(reference) };
  }
  if (previous.deletedAt !== null) return null;

  if (change.type === 'delete') {
    return {
      record: { ...previous, updatedAt, deletedAt: now.toISOString() },
      inverseChange: restoreRecord(reference),
    };
  }
  const data = mergeFields(change, previous.data, { ...previous.data, ...change.fields });
  const previousFields = Object.fromEntries(
    Object.keys(change.fields).map((name) => [name, previous.data[name]]),
  );
  return { record: { ...previous, updatedAt, data }, inverseChange: { ...change, fields: previousFields } };
}
