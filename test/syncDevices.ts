import { deleteRecord, patchRecord, putRecord } from '../src/domain/records/changes';
import { getSyncEngine } from '../src/services/sync/syncEngine';
import { createTestRuntime } from './createTestRuntime';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** `createTestRuntime` with shorthands for notes and for sync. */
export async function createDevice(options = {}) {
  const device = await createTestRuntime(options);
  const { runtime, reader } = device;
  const engine = getSyncEngine(runtime);
  return {
    ...device,
    engine,
    syncNow: engine.syncNow,
    getReport: engine.store.getState,
    putNote: (id, title, body = '') => runtime.commitChanges([putRecord('note', id, { title, body })]),
    editNote: (id, fields) => runtime.commitChanges([patchRecord('note', id, fields)]),
    deleteNoteRecord: (id) => runtime.commitChanges([deleteRecord({ collection: 'note', id })]),
    listTitles: async () => (await reader.listRecords('note')).map(({ title }) => title).sort(),
    getStoredRecord: async (id) => (await runtime.repository.getStoredRecords([id])).get(id),
  };
}

/** Devices that are signed in to one fake cloud. */
export async function createCloudDevices(deviceCount = 2) {
  const devices = await Promise.all(Array.from({ length: deviceCount }, () => createDevice()));
  const { server } = devices[0].services.cloud;
  for (const { services } of devices) Object.assign(services.cloud, { server, accountId: 'owner' });
  return devices;
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.syncNow();
}

/** Every record that `repository` lists after `cursor`, and the cursor after them. */
export async function listAllChanges(repository, cursor = null) {
  const batch = await repository.listChanges(cursor);
  if (!batch.hasMore) return batch;
  const rest = await listAllChanges(repository, batch.cursor);
  return { ...rest, records: [...batch.records, ...rest.records] };
}

export function buildNoteVersion(id, title, updatedAt = '2027-01-12T15:00:00.000Z', overrides = {}) {
  return {
    id,
    collection: 'note',
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt,
    deletedAt: null,
    data: { kind: 'note', title, body: '', tags: [] },
    versionVector: { phone: updatedAt },
    ...overrides,
  };
}
