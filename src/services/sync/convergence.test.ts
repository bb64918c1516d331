import fc from 'fast-check';

import { createCloudDevices, DAY_MS, HOUR_MS, listAllChanges, syncInOrder } from '../../../test/syncDevices';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const NOTE_IDS = ['a', 'b', 'c'];

const deviceIndex = fc.nat(2);
const noteId = fc.constantFrom(...NOTE_IDS);

function defineStep(type, weight, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), deviceIndex, ...fields }) };
}

const stepArbitrary = fc.oneof(
  defineStep('edit', 8, { noteId }),
  defineStep('delete', 3, { noteId }),
  defineStep('sync', 8),
  defineStep('syncTogether', 2),
  defineStep('fail', 3, {
    mode: fc.constantFrom('', '', 'offline', 'error', 'quota', 'lostReply', 'signedOut'),
  }),
  defineStep('skewClock', 2, {
    durationMs: fc.constantFrom(1, HOUR_MS, -HOUR_MS, 40 * DAY_MS, -40 * DAY_MS),
  }),
  defineStep('wait', 3, { durationMs: fc.constantFrom(1, HOUR_MS, 45 * DAY_MS) }),
  defineStep('expireCursors', 1),
  defineStep('resetCloud', 1),
);

/** Plays `steps`, and returns every write with the title that it replaced on its device. */
async function playHistory(devices, steps) {
  const { server } = devices[0].services.cloud;
  const writes = [];
  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    async function recordWrite(write) {
      const previous = await device.getStoredRecord(step.noteId);
      const inverseChanges = await write();
      if (inverseChanges.length === 0) return;
      writes.push({ ...(await device.getStoredRecord(step.noteId)), replacedTitle: previous?.data.title });
    }
    const actions = {
      edit: () => recordWrite(() => device.putNote(step.noteId, `Edit ${stepIndex}`)),
      delete: () => recordWrite(() => device.deleteNoteRecord(step.noteId)),
      sync: device.syncNow,
      syncTogether: () => Promise.all(devices.map(({ syncNow }) => syncNow())),
      fail: () => (device.environment.failureModes.cloud = step.mode),
      skewClock: () => device.clock.advanceBy(step.durationMs),
      wait: () => devices.forEach(({ clock }) => clock.advanceBy(step.durationMs)),
      expireCursors: server.expireCursors,
      resetCloud: server.deleteAll,
    };
    await actions[step.type]();
  }
  return writes;
}

async function listRecords({ runtime }) {
  const { records } = await listAllChanges(runtime.repository);
  return records.sort((left, right) => left.id.localeCompare(right.id));
}

function expectLatestWritesToSurvive(records, writes) {
  for (const id of new Set(writes.map((write) => write.id))) {
    const ownWrites = writes.filter((write) => write.id === id);
    const latestAt = ownWrites
      .map(({ updatedAt }) => updatedAt)
      .sort()
      .at(-1);
    const latestTitles = ownWrites
      .filter(({ updatedAt, deletedAt }) => updatedAt === latestAt && deletedAt === null)
      .map(({ data }) => data.title);
    const record = records.find((candidate) => candidate.id === id);
    expect(record.updatedAt).toBe(latestAt);
    if (latestTitles.length === 0) expect(record.deletedAt).not.toBeNull();
    else expect(latestTitles).toContain(record.deletedAt === null && record.data.title);
  }
}

/** A text may disappear only because someone who saw it edited or deleted it. */
function expectNoTextToBeLost(records, writes) {
  const replacedTitles = new Set(writes.map(({ replacedTitle }) => replacedTitle));
  const liveTitles = records.flatMap(({ deletedAt, data }) =>
    deletedAt ? [] : data.title.replace(/ \(.*/, ''),
  );
  const titlesToKeep = writes.map(({ data }) => data.title).filter((title) => !replacedTitles.has(title));
  expect(liveTitles).toEqual(expect.arrayContaining(titlesToKeep));
}

async function checkHistory(steps) {
  const devices = await createCloudDevices(3);
  await syncInOrder(...devices);
  const writes = await playHistory(devices, steps);
  devices.forEach(({ environment }) => delete environment.failureModes.cloud);
  await syncInOrder(...devices, ...devices, ...devices);

  const [records, ...otherRecords] = await Promise.all(devices.map(listRecords));
  devices.forEach(({ database }) => database.close());
  expect(otherRecords).toEqual([records, records]);
  expect(devices.map(({ getReport }) => getReport().pendingCount)).toEqual([0, 0, 0]);
  expectLatestWritesToSurvive(records, writes);
  expectNoTextToBeLost(records, writes);
}

test(
  'three devices converge on the latest write of each record and lose no text',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5, maxLength: 50, size: 'max' }), checkHistory),
      {
        numRuns: HISTORY_COUNT,
        seed: SEED,
      },
    ),
  HISTORY_COUNT * 2000,
);
