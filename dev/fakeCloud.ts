import { isNewerVersion } from '../src/domain/sync/versionedRecord';
import { decodeEntries, decodePayload } from '../src/services/sync/cloudEntries';
import {
  CloudError,
  type CloudFailure,
  type CloudRepository,
  type CloudService,
} from '../src/services/sync/cloudService';
import { simulateFailure, type DevEnvironment } from './environment';

const PAGE_SIZE = 200;
const RETRY_AFTER_MS = 60_000;

const FAILURES_BY_MODE: Record<string, CloudFailure> = {
  offline: 'offline',
  refuse: 'refused',
  throttle: 'throttled',
};

/** The content of one account. Several fake devices can share it. */
export interface FakeCloudServer extends CloudRepository {
  /** Stores any text, such as a corrupt record. */
  putPayload(key: string, payload: string): void;
  expireCursors(): void;
}

export function createFakeCloudServer(): FakeCloudServer {
  const payloads = new Map<string, string>();
  let writtenKeys: string[] = [];
  // Random, so that a cursor that the preview stored does not outlive this in-memory server.
  let generation = Math.random();

  function putPayload(key: string, payload: string) {
    payloads.set(key, payload);
    writtenKeys.push(key);
  }

  function expireCursors() {
    generation = Math.random();
    writtenKeys = [...payloads.keys()];
  }

  return {
    putPayload,
    expireCursors,
    async saveRecords(records) {
      for (const record of records) {
        if (isNewerVersion(record, decodePayload(payloads.get(record.id)))) {
          putPayload(record.id, JSON.stringify(record));
        }
      }
    },
    async listChanges(cursor) {
      const [cursorGeneration, offset = 0] = cursor?.split(':').map(Number) ?? [generation];
      if (cursorGeneration !== generation) throw new CloudError('cursorExpired');
      const keys = writtenKeys.slice(offset, offset + PAGE_SIZE);
      return {
        ...decodeEntries([...new Set(keys)].map((key) => ({ key, payload: payloads.get(key) ?? '' }))),
        cursor: `${generation}:${offset + keys.length}`,
        hasMore: offset + keys.length < writtenKeys.length,
      };
    },
    async deleteAll() {
      payloads.clear();
      expireCursors();
    },
  };
}

export interface FakeCloud extends CloudService {
  /** Null is signed out. */
  accountId: string | null;
  server: FakeCloudServer;
}

/**
 * Signed in for the sample scenarios. Its own failure modes are `offline`, `refuse`, `throttle`, `quota`,
 * `lostReply` (a save is stored and then fails), `signedOut` and `accountChanged`.
 */
export function createFakeCloud(environment: DevEnvironment): FakeCloud {
  const getMode = () =>
    environment.failureModes.cloud ?? (environment.scenario === 'offline' ? 'offline' : '');

  async function connectToServer(): Promise<FakeCloudServer> {
    await simulateFailure(environment, 'cloud');
    const failure = FAILURES_BY_MODE[getMode()];
    if (failure)
      throw new CloudError(failure, { retryAfterMs: failure === 'throttled' ? RETRY_AFTER_MS : 0 });
    return cloud.server;
  }

  const repository: CloudRepository = {
    async saveRecords(records) {
      const server = await connectToServer();
      if (getMode() === 'quota') throw new CloudError('quota');
      await server.saveRecords(records);
      if (getMode() === 'lostReply') throw new CloudError('offline');
    },
    listChanges: async (cursor) => (await connectToServer()).listChanges(cursor),
    deleteAll: async () => (await connectToServer()).deleteAll(),
  };

  const cloud: FakeCloud = {
    provider: 'icloud',
    accountId: ['fresh', 'empty', 'large'].includes(environment.scenario) ? null : 'owner',
    server: createFakeCloudServer(),
    async openAccount() {
      if (cloud.accountId === null || getMode() === 'signedOut') return null;
      return { id: getMode() === 'accountChanged' ? 'other' : cloud.accountId, name: null, repository };
    },
  };
  return cloud;
}
