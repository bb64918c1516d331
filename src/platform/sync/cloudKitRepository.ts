import { v5 as createNameBasedUuid } from 'uuid';

import { isNewerVersion, type VersionedRecord } from '../../domain/sync/versionedRecord';
import { decodeEntries, decodePayload, type CloudEntry } from '../../services/sync/cloudEntries';
import { CloudError, type CloudFailure, type CloudRepository } from '../../services/sync/cloudService';
import { splitIntoChunks } from '../../utils/collections';

const MAX_SAVE_ATTEMPTS = 4;

/** The errors that this adapter handles itself. */
type RecoverableCode = 'zoneMissing' | 'conflict' | 'batchTooLarge';

interface ReplyError {
  code: CloudFailure | RecoverableCode;
  message: string;
  retryAfterSeconds: number;
}

type Reply<Value> = { value: Value; error?: undefined } | { error: ReplyError };

/** `systemFields` holds the change tag that makes a save conditional. A new entry has none. */
type TaggedEntry = CloudEntry & { systemFields?: string };

/** Implemented in modules/mirador-cloud. */
export interface CloudKitModule {
  getAccountId(): Promise<Reply<string | null>>;
  fetchChanges(
    token: string | null,
  ): Promise<Reply<{ entries: CloudEntry[]; token: string; hasMore: boolean }>>;
  fetchEntries(keys: string[]): Promise<Reply<TaggedEntry[]>>;
  saveEntries(entries: TaggedEntry[]): Promise<Reply<null>>;
  createZone(): Promise<Reply<null>>;
  deleteZone(): Promise<Reply<null>>;
}

const FAILURES_BY_CODE: Record<ReplyError['code'], CloudFailure> = {
  offline: 'offline',
  throttled: 'throttled',
  quota: 'quota',
  refused: 'refused',
  cursorExpired: 'cursorExpired',
  zoneMissing: 'cursorExpired',
  conflict: 'throttled',
  batchTooLarge: 'unknown',
  unknown: 'unknown',
};

export function unwrapReply<Value>(reply: Reply<Value>): Value {
  if (!reply.error) return reply.value;
  const { code, retryAfterSeconds } = reply.error;
  throw new CloudError(FAILURES_BY_CODE[code], {
    retryAfterMs: retryAfterSeconds * 1000,
    cause: reply.error,
  });
}

/** CloudKit raises an exception for a record name that is long or not ASCII, and a restored ID can be either. */
function getEntryKey({ id }: VersionedRecord): string {
  return createNameBasedUuid(id, createNameBasedUuid.URL);
}

export function createCloudKitRepository(cloudKit: CloudKitModule): CloudRepository {
  async function saveNewerVersions(records: readonly VersionedRecord[]): Promise<Reply<null>> {
    const recordsByKey = new Map(records.map((record) => [getEntryKey(record), record]));
    const fetched = await cloudKit.fetchEntries([...recordsByKey.keys()]);
    if (fetched.error) return fetched;
    const storedEntries = new Map(fetched.value.map((entry) => [entry.key, entry]));
    const entries = [...recordsByKey]
      .filter(([key, record]) => isNewerVersion(record, decodePayload(storedEntries.get(key)?.payload)))
      .map(([key, record]) => ({ ...storedEntries.get(key), key, payload: JSON.stringify(record) }));
    return entries.length > 0 ? cloudKit.saveEntries(entries) : { value: null };
  }

  async function saveWithRetries(records: readonly VersionedRecord[], attemptNumber = 1): Promise<void> {
    const reply = await saveNewerVersions(records);
    const code = reply.error?.code;
    if (code === 'batchTooLarge' && records.length > 1) {
      for (const half of splitIntoChunks(records, Math.ceil(records.length / 2))) await saveWithRetries(half);
    } else if ((code === 'conflict' || code === 'zoneMissing') && attemptNumber < MAX_SAVE_ATTEMPTS) {
      if (code === 'zoneMissing') unwrapReply(await cloudKit.createZone());
      await saveWithRetries(records, attemptNumber + 1);
    } else {
      unwrapReply(reply);
    }
  }

  return {
    saveRecords: (records) => saveWithRetries(records),

    async listChanges(cursor) {
      const reply = await cloudKit.fetchChanges(cursor);
      // The first save creates the zone.
      if (cursor === null && reply.error?.code === 'zoneMissing')
        return { records: [], cursor, hasMore: false };
      const { entries, token, hasMore } = unwrapReply(reply);
      return { ...decodeEntries(entries), cursor: token, hasMore };
    },

    async deleteAll() {
      const reply = await cloudKit.deleteZone();
      if (reply.error?.code !== 'zoneMissing') unwrapReply(reply);
    },
  };
}
