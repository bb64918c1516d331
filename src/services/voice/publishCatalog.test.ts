import { createVoiceRuntime } from '../../../test/voiceFixtures';
import { deleteRecord, patchRecord, putRecord } from '../../domain/records/changes';
import { updateLockSettings } from '../lock/lockSettings';
import { updatePreferences } from '../preferences';
import { publishCatalog } from './publishCatalog';

const WIFI_NOTE = { collection: 'note', id: 'wifi' };
const NOTE_URL = 'mirador://record/note/wifi';
const MANY_NOTES = Array.from({ length: 700 }, (_, index) =>
  putRecord('note', `note-${index}`, { title: `Note ${index}` }),
);
const WRITE_METHODS = [
  'writeManifest',
  'writePage',
  'clearPages',
  'indexEntities',
  'removeFromIndex',
  'clearIndex',
];

async function createPublishedApp({ lockSettings = {}, ...options } = {}) {
  const app = await createVoiceRuntime(options);
  const { runtime, voice, services } = app;
  await updateLockSettings(services.lock, lockSettings);
  await publishCatalog(runtime);
  return {
    ...app,
    async publishChanges(...changes) {
      await runtime.commitChanges(changes);
      await publishCatalog(runtime);
    },
    /** A copy of the runtime has the same stores, and no memory of what was published. */
    publishAtLaunch: () => publishCatalog({ ...runtime }),
    findEntity: (id) => voice.listEntities().find((entity) => entity.id === id),
    /** In the catalog, and in Spotlight. */
    countCopies: (isMatch) => [
      voice.listEntities().filter(isMatch).length,
      [...voice.searchIndex.values()].filter(isMatch).length,
    ],
  };
}

/** Lets `writeCount` writes reach the stores and fails the rest, as the end of the process would. */
async function publishUntilCrash({ runtime, voice }, writeCount) {
  let remainingCount = writeCount;
  const spies = WRITE_METHODS.map((name) => {
    const write = voice[name];
    return jest
      .spyOn(voice, name)
      .mockImplementation((...values) =>
        remainingCount-- > 0 ? write(...values) : Promise.reject(new Error('terminated')),
      );
  });
  await publishCatalog(runtime).catch(() => undefined);
  spies.forEach((spy) => spy.mockRestore());
}

describe('with 701 notes', () => {
  const createApp = () => createPublishedApp({ records: MANY_NOTES });

  test('every note is in the catalog and in Spotlight', async () => {
    const { countCopies } = await createApp();
    expect(countCopies(({ type }) => type === 'note')).toEqual([701, 701]);
  });

  test('one edit rewrites one page', async () => {
    const { voice, publishChanges } = await createApp();
    const writePage = jest.spyOn(voice, 'writePage');
    await publishChanges(patchRecord('note', 'note-300', { title: 'Renamed' }));
    expect(writePage.mock.calls.map(([page]) => page)).toEqual([{ type: 'note', index: '1' }]);
  });

  test('one edit indexes one item', async () => {
    const { voice, publishChanges } = await createApp();
    const indexEntities = jest.spyOn(voice, 'indexEntities');
    await publishChanges(patchRecord('note', 'note-300', { title: 'Renamed' }));
    expect(indexEntities.mock.calls).toEqual([['note.1', [expect.objectContaining({ title: 'Renamed' })]]]);
  });

  test('an edit to a task does not read the notes', async () => {
    const { runtime, publishChanges } = await createApp();
    const listVersions = jest.spyOn(runtime.repository.pages, 'listVersions');
    await publishChanges(patchRecord('task', 'rent', { title: 'Renamed' }));
    expect(listVersions.mock.calls).toEqual([['task', []]]);
  });

  test('a launch without changes writes nothing', async () => {
    const { voice, publishAtLaunch } = await createApp();
    const spies = WRITE_METHODS.map((name) => jest.spyOn(voice, name));
    await publishAtLaunch();
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('a Spotlight failure in one page does not keep a deleted note in a later one', async () => {
    const { voice, publishChanges, findEntity } = await createApp();
    jest.spyOn(voice, 'removeFromIndex').mockRejectedValue(new Error('unavailable'));
    await expect(
      publishChanges(deleteRecord(WIFI_NOTE), deleteRecord({ collection: 'note', id: 'note-699' })),
    ).rejects.toThrow('unavailable');
    expect(findEntity('note-699')).toBeUndefined();
  });

  test('hiding health records does not wait for the notes to be published', async () => {
    const { runtime, services, voice } = await createPublishedApp({
      lockSettings: { includeHealthInVoice: true },
    });
    const clearIndex = jest.spyOn(voice, 'clearIndex');
    const indexEntities = jest.spyOn(voice, 'indexEntities');
    await runtime.commitChanges(MANY_NOTES);

    const notePublication = publishCatalog(runtime);
    await updateLockSettings(services.lock, { includeHealthInVoice: false });
    await Promise.all([notePublication, publishCatalog(runtime)]);

    expect(clearIndex.mock.invocationCallOrder.at(-1)).toBeLessThan(
      indexEntities.mock.invocationCallOrder.at(-1),
    );
  });
});

test('a new reading updates the mileage of its vehicle', async () => {
  const { publishChanges, findEntity } = await createPublishedApp();
  await publishChanges(
    putRecord('mileageLog', 'new', { vehicleId: 'civic', date: '2027-01-12', odometer: 50_900 }),
  );
  expect(findEntity('civic').mileage).toBe(50_900);
});

test('deleting a call updates the reconnect date of its person', async () => {
  const { publishChanges, findEntity } = await createPublishedApp();
  await publishChanges(deleteRecord({ collection: 'interaction', id: 'ana-call' }));
  expect(findEntity('ana').date).toBe('2027-01-12');
});

test('a change of language translates the Spotlight items', async () => {
  const { runtime, voice } = await createPublishedApp();
  await updatePreferences(runtime.deviceValues, { language: 'es' });
  await publishCatalog(runtime);
  expect(voice.searchIndex.get(NOTE_URL).subtitle).toBe('Nota');
});

test('switching an area off removes its records', async () => {
  const { runtime, countCopies } = await createPublishedApp();
  await updatePreferences(runtime.deviceValues, { disabledAreas: ['people'] });
  await publishCatalog(runtime);
  expect(countCopies(({ type }) => type === 'person')).toEqual([0, 0]);
});

test('a medication leaves both stores when it is assigned to a relative', async () => {
  const { publishChanges, countCopies } = await createPublishedApp({
    lockSettings: { includeHealthInVoice: true },
  });
  await publishChanges(patchRecord('medication', 'iron', { personId: 'leo' }));
  expect(countCopies(({ type }) => type === 'medication')).toEqual([0, 0]);
});

test('entity queries require an unlocked device while app lock is on', async () => {
  const { voice } = await createPublishedApp({ lockSettings: { lockEnabled: true } });
  expect(voice.catalogSettings).toEqual({ requiresUnlock: true });
});

test('the next publication repairs a failed Spotlight update', async () => {
  const { runtime, voice, publishChanges } = await createPublishedApp();
  jest.spyOn(voice, 'indexEntities').mockRejectedValueOnce(new Error('unavailable'));
  await expect(publishChanges(patchRecord('note', 'wifi', { title: 'Lodge wifi' }))).rejects.toThrow();
  await publishCatalog(runtime);
  expect(voice.searchIndex.get(NOTE_URL).title).toBe('Lodge wifi');
});

test('a launch fills Spotlight again after the system has lost its index', async () => {
  const { voice, publishAtLaunch } = await createPublishedApp();
  voice.searchIndex.clear();
  voice.manifests.clear();
  await publishAtLaunch();
  expect(voice.searchIndex.has(NOTE_URL)).toBe(true);
});

describe('the launch after a crash', () => {
  test.each([0, 1, 2, 3])('removes a note whose deletion was cut off after %i writes', async (writeCount) => {
    const app = await createPublishedApp();
    await app.runtime.commitChanges([deleteRecord(WIFI_NOTE)]);
    await publishUntilCrash(app, writeCount);
    await app.publishAtLaunch();
    expect(app.countCopies(({ id }) => id === 'wifi')).toEqual([0, 0]);
  });

  test.each([1, 2, 3])(
    'removes a deleted note whose creation was cut off after %i writes',
    async (writeCount) => {
      const app = await createPublishedApp();
      await app.runtime.commitChanges([putRecord('note', 'new', { title: 'New' })]);
      await publishUntilCrash(app, writeCount);
      await app.runtime.commitChanges([deleteRecord({ collection: 'note', id: 'new' })]);
      await app.publishAtLaunch();
      expect(app.countCopies(({ id }) => id === 'new')).toEqual([0, 0]);
    },
  );

  test.each([0, 1, 2, 3, 4])(
    'removes health records whose purge was cut off after %i writes',
    async (writeCount) => {
      const app = await createPublishedApp({ lockSettings: { includeHealthInVoice: true } });
      await updateLockSettings(app.services.lock, { includeHealthInVoice: false });
      await publishUntilCrash(app, writeCount);
      await app.publishAtLaunch();
      expect(app.countCopies(({ id }) => id === 'iron' || id === 'dentist')).toEqual([0, 0]);
    },
  );

  test('removes everything when the database was erased and nothing else was', async () => {
    const { runtime, publishAtLaunch, countCopies } = await createPublishedApp();
    await runtime.repository.deleteAll();
    await publishAtLaunch();
    expect(countCopies(() => true)).toEqual([0, 0]);
  });
});
