import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { openNodeDatabase } from '../../dev/node/nodeDatabase';
import { buildNoteVersion, listAllChanges } from '../../test/syncDevices';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { openLocalRepository } from './localRepository';
import { NewerDatabaseError } from './migrations';

test('opens a version 1 database with every record readable', async () => {
  const filePath = path.join(createTemporaryDirectory(), 'mirador.db');
  copyFileSync(path.join(__dirname, '../../test/fixtures/database-v1.sqlite'), filePath);
  const repository = await openLocalRepository(openNodeDatabase(filePath));
  const { records } = await listAllChanges(repository);
  expect(await repository.reader.getRecords(records.map(({ id }) => id))).toMatchObject([
    { title: 'Sign the lease', dueDate: '2027-01-15' },
    { title: 'Tortilla de Inés', tags: ['cooking'] },
    { body: 'First snow of the year.' },
    { name: 'Ana Ruiz' },
    { name: 'Rent', amountMinor: 125_000 },
  ]);
});

test('refuses a database from a newer version', async () => {
  const database = openNodeDatabase();
  await database.execAsync('PRAGMA user_version = 99');
  await expect(openLocalRepository(database)).rejects.toThrow(NewerDatabaseError);
});

test('writes nothing of a save that runs out of space', async () => {
  const database = openNodeDatabase();
  const repository = await openLocalRepository(database);
  await repository.saveRecords([buildNoteVersion('kept', 'Lease')]);
  await database.execAsync('PRAGMA max_page_count = 100');
  const records = Array.from({ length: 5000 }, (_, index) => buildNoteVersion(`n${index}`, 'Note'));
  await expect(repository.saveRecords(records)).rejects.toThrow('full');
  expect(await repository.reader.countRecords('note')).toBe(1);
});

test.each(['{"title":', '5', '{"title":7}'])(
  'lists the other records and reports one whose data is %s',
  async (data) => {
    const database = openNodeDatabase();
    const repository = await openLocalRepository(database);
    await repository.saveRecords([buildNoteVersion('good', 'Lease'), buildNoteVersion('bad', 'Groceries')]);
    await database.runAsync(`UPDATE record SET data = ? WHERE id = 'bad'`, [data]);
    expect(await repository.reader.listRecords('note')).toMatchObject([{ id: 'good' }]);
    expect([...repository.unreadableRecordIds]).toEqual(['bad']);
  },
);

test('stops reporting a record once a readable version replaces it', async () => {
  const repository = await openLocalRepository(openNodeDatabase());
  await repository.saveRecords([buildNoteVersion('a', '')]);
  expect(repository.unreadableRecordIds.size).toBe(1);
  await repository.saveRecords([buildNoteVersion('a', 'Lease')]);
  expect(repository.unreadableRecordIds.size).toBe(0);
});

describe('after a save that is rolled back', () => {
  function cancelSave() {
    throw new Error('Cancelled');
  }

  async function openWithCancelledSave(storedTitle, cancelledTitle) {
    const repository = await openLocalRepository(openNodeDatabase());
    await repository.saveRecords([buildNoteVersion('a', storedTitle)]);
    await repository.reader.listRecords('note');
    await repository.saveRecords([buildNoteVersion('a', cancelledTitle)], cancelSave).catch(() => undefined);
    return repository;
  }

  test('still reports the unreadable record that it would have replaced', async () => {
    expect([...(await openWithCancelledSave('', 'Lease')).unreadableRecordIds]).toEqual(['a']);
  });

  test('does not report the unreadable record that it would have written', async () => {
    expect([...(await openWithCancelledSave('Lease', '')).unreadableRecordIds]).toEqual([]);
  });

  test('lists the stored version', async () => {
    const { reader } = await openWithCancelledSave('Lease', 'Groceries');
    expect(await reader.listRecords('note')).toMatchObject([{ title: 'Lease' }]);
  });

  test('indexes only the stored text', async () => {
    const { search } = await openWithCancelledSave('Lease', 'Groceries');
    expect(await search.filterIndexedTerms(['lease', 'groceries'])).toEqual(['lease']);
  });
});

test('keeps the device ID and the sync checkpoint across a restart', async () => {
  const database = openNodeDatabase();
  const { syncStore } = await openLocalRepository(database);
  await syncStore.updateCheckpoint({ cursor: '42' });
  const { syncStore: reopenedStore } = await openLocalRepository(database);
  expect([reopenedStore.getDeviceId(), reopenedStore.getCheckpoint().cursor]).toEqual([
    syncStore.getDeviceId(),
    '42',
  ]);
});
