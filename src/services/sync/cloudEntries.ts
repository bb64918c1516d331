import { versionedRecordSchema, type VersionedRecord } from '../../domain/sync/versionedRecord';

/** One record as a cloud stores it: `payload` is its JSON. */
export interface CloudEntry {
  key: string;
  payload: string;
}

/** Null for a corrupt payload. */
export function decodePayload(payload: string | undefined): VersionedRecord | null {
  try {
    return payload ? versionedRecordSchema.parse(JSON.parse(payload)) : null;
  } catch {
    return null;
  }
}

export function decodeEntries(entries: readonly CloudEntry[]): {
  records: VersionedRecord[];
  corruptIds: string[];
} {
  const records: VersionedRecord[] = [];
  const corruptIds: string[] = [];
  for (const { key, payload } of entries) {
    const record = decodePayload(payload);
    if (record) records.push(record);
    else corruptIds.push(key);
  }
  return { records, corruptIds };
}
