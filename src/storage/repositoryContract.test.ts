import { randomUUID } from 'node:crypto';

import { createFakeCloudServer } from '../../dev/fakeCloud';
import { openNodeDatabase } from '../../dev/node/nodeDatabase';
import { createFakeCloudKitModule } from '../../test/fakeCloudKitModule';
import { buildNoteVersion, listAllChanges } from '../../test/syncDevices';
import { createTemporaryDirectory, openSyncDirectory } from '../../test/temporaryDirectory';
import { keepLatestVersions } from '../domain/sync/versionedRecord';
import { createCloudKitRepository } from '../platform/sync/cloudKitRepository';
import { createDirectoryRepository } from '../services/sync/directoryRepository';
import { openLocalRepository } from './localRepository';

const EARLIER = '2027-01-12T09:00:00.000Z';
const LATER = '2027-01-12T10:00:00.000Z';

const CLOUDS = [
  ['the fake cloud', createFakeCloudServer],
  ['CloudKit', () => createCloudKitRepository(createFakeCloudKitModule())],
  ['a directory', () => createDirectoryRepository(openSyncDirectory(createTemporaryDirectory()), randomUUID)],
];

async function listTitles(repository, cursor) {
  const { records } = await listAllChanges(repository, cursor);
  return keepLatestVersions(records).map(({ data }) => data.title);
}

describe.each([['SQLite', () => openLocalRepository(openNodeDatabase())], ...CLOUDS])(
  '%s',
  (_, openRepository) => {
    let repository;
    beforeEach(async () => {
      repository = await openRepository();
    });

    test('starts empty', async () => {
      expect(await repository.listChanges(null)).toMatchObject({ records: [], hasMore: false });
    });

    test.each([
      ['a tombstone', { deletedAt: LATER }],
      ['an unknown collection', { collection: 'recipe', data: { servings: [2, { isVegan: true }] } }],
      ['quotes, line breaks and emoji', { id: 'ñ/"1"', data: { title: `'); DROP--\n"end"\n\u0000🏔️` } }],
    ])('returns %s unchanged', async (_description, overrides) => {
      const { versionVector, ...record } = buildNoteVersion('a', 'Lease', LATER, overrides);
      await repository.saveRecords([{ ...record, versionVector }]);
      expect((await listAllChanges(repository)).records).toMatchObject([record]);
    });

    test('lists only what was saved after the cursor', async () => {
      await repository.saveRecords([buildNoteVersion('a', 'First')]);
      const { cursor } = await listAllChanges(repository);
      await repository.saveRecords([buildNoteVersion('b', 'Second')]);
      expect(await listTitles(repository, cursor)).toEqual(['Second']);
    });

    test('lists a later version of a record after the cursor', async () => {
      await repository.saveRecords([buildNoteVersion('a', 'Old', EARLIER)]);
      const { cursor } = await listAllChanges(repository);
      await repository.saveRecords([buildNoteVersion('a', 'New', LATER)]);
      expect(await listTitles(repository, cursor)).toEqual(['New']);
    });

    test('pages through 1,200 records', async () => {
      await repository.saveRecords(
        Array.from({ length: 1200 }, (_value, index) => buildNoteVersion(`n${index}`, 'A')),
      );
      expect(await listTitles(repository)).toHaveLength(1200);
    });

    test('holds only new records after deleteAll', async () => {
      await repository.saveRecords([buildNoteVersion('a', 'Before')]);
      await repository.deleteAll();
      await repository.saveRecords([buildNoteVersion('b', 'After')]);
      expect(await listTitles(repository)).toEqual(['After']);
    });

    test('accepts deleteAll when empty', async () => {
      await expect(repository.deleteAll()).resolves.toBeUndefined();
    });
  },
);

describe.each(CLOUDS)('%s as a cloud', (_, openRepository) => {
  test('keeps the later version when an earlier one is saved after it', async () => {
    const repository = openRepository();
    await repository.saveRecords([buildNoteVersion('a', 'New', LATER)]);
    await repository.saveRecords([buildNoteVersion('a', 'Old', EARLIER)]);
    expect(await listTitles(repository)).toEqual(['New']);
  });

  test('reports a corrupt record and returns the rest', async () => {
    const repository = openRepository();
    await repository.saveRecords([buildNoteVersion('a', 'Bad', 'yesterday'), buildNoteVersion('b', 'Good')]);
    expect(await repository.listChanges(null)).toMatchObject({
      records: [{ id: 'b' }],
      corruptIds: [expect.any(String)],
    });
  });

  test('rejects a cursor from before a reset', async () => {
    const repository = openRepository();
    await repository.saveRecords([buildNoteVersion('a', 'Before')]);
    const { cursor } = await listAllChanges(repository);
    await repository.deleteAll();
    await repository.saveRecords([buildNoteVersion('b', 'After')]);
    await expect(repository.listChanges(cursor)).rejects.toMatchObject({ failure: 'cursorExpired' });
  });
});
