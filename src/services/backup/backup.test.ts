import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createPickedFile } from '../../../dev/fakeFiles';
import {
  buildNoteVersion,
  createCloudDevices,
  createDevice,
  DAY_MS,
  listAllChanges,
  syncInOrder,
} from '../../../test/syncDevices';
import { collections } from '../../domain/records/collections';
import { deleteAllData } from './deleteAllData';
import { exportData } from './exportData';
import { previewRestore, readExportFile, restoreData } from './restoreData';

const VERSION_1_TEXT = readFileSync(path.join(__dirname, '../../../test/fixtures/export-v1.json'), 'utf8');

function readText(text) {
  return readExportFile(createPickedFile('mirador.json', text));
}

async function exportFile({ runtime, services }) {
  await exportData(runtime);
  return readText(services.files.sharedFiles.at(-1).text);
}

function editExport(changes) {
  return JSON.stringify({ ...JSON.parse(VERSION_1_TEXT), ...changes });
}

test('export, delete all and restore give equal records in every collection', async () => {
  const device = await createDevice({ scenario: 'sample' });
  const { repository } = device.runtime;
  await repository.saveRecords([
    ...Object.keys(collections).map((collection) =>
      buildNoteVersion(collection, 'Any', undefined, { collection }),
    ),
    buildNoteVersion('future', 'Soup', undefined, { collection: 'recipe' }),
    buildNoteVersion('trashed', 'Old', undefined, { deletedAt: '2027-01-11T00:00:00.000Z' }),
    ...Array.from({ length: 1500 }, (_, index) => buildNoteVersion(`n${index}`, 'Note')),
  ]);
  const { records } = await listAllChanges(repository);
  const file = await exportFile(device);
  await deleteAllData(device.runtime, 'device');
  await restoreData(device.runtime, file);
  expect((await listAllChanges(repository)).records).toEqual(records);
});

test('an empty app exports a valid file', async () => {
  expect((await exportFile(await createDevice())).records).toEqual([]);
});

test('restores a version 1 export', async () => {
  const device = await createDevice();
  await restoreData(device.runtime, await readText(VERSION_1_TEXT));
  expect(await device.listTitles()).toEqual(['Tortilla de Inés']);
  expect(device.runtime.repository.unreadableRecordIds.size).toBe(0);
});

test('the preview counts the records of each area, without the trash', async () => {
  const { runtime } = await createDevice();
  const { countsByArea } = await previewRestore(runtime, await readText(VERSION_1_TEXT));
  expect(countsByArea).toEqual({ tasks: 1, notes: 1, journal: 1, people: 1, money: 1 });
});

test('accepts an export that an editor saved with a byte order mark and CRLF', async () => {
  const file = { sizeBytes: 2000, readText: async () => `\uFEFF${VERSION_1_TEXT.replaceAll('\n', '\r\n')}` };
  expect((await readExportFile(file)).records).toHaveLength(6);
});

test.each([
  ['cut short', VERSION_1_TEXT.slice(0, 500), 'truncated'],
  ['complete but invalid JSON', VERSION_1_TEXT.replace('"recordCount"', ',"recordCount"'), 'damaged'],
  ['ending in a trailing comma', VERSION_1_TEXT.replace(/\}\s*$/, ',}'), 'damaged'],
  ['missing a record', editExport({ recordCount: 7 }), 'truncated'],
  ['empty', '', 'foreign'],
  ['CSV', 'name,birthday\nAna,1990-09-03', 'foreign'],
  ['other JSON', '{"version":1,"records":[]}', 'foreign'],
  ['from version 2', editExport({ version: 2, records: {} }), 'newer'],
  ['holding an invalid record', editExport({ recordCount: 1, records: [{ id: 'a' }] }), 'damaged'],
  ['holding an ID twice', VERSION_1_TEXT.replace('task-lease', 'bill-rent'), 'damaged'],
])('refuses a file that is %s', async (_, text, refusal) => {
  await expect(readText(text)).rejects.toMatchObject({ refusal });
});

test('refuses a file over 200 MB without reading it', async () => {
  await expect(readExportFile({ sizeBytes: 200_000_001 })).rejects.toMatchObject({ refusal: 'tooLarge' });
});

describe('restoring into a device that has changed', () => {
  let device, file;
  beforeEach(async () => {
    const source = await createDevice({ now: '2027-01-12T11:00' });
    for (const id of ['missing', 'older', 'newer', 'deleted', 'trashed'])
      await source.putNote(id, `Exported ${id}`);
    await source.deleteNoteRecord('trashed');
    file = await exportFile(source);

    device = await createDevice();
    for (const id of ['older', 'deleted', 'trashed']) await device.putNote(id, `Local ${id}`);
    device.clock.advanceBy(DAY_MS);
    await device.putNote('newer', 'Local newer');
    await device.deleteNoteRecord('deleted');
  });

  test('the preview counts each outcome and writes nothing', async () => {
    expect((await previewRestore(device.runtime, file)).counts).toEqual({
      added: 1,
      updated: 1,
      recovered: 1,
      kept: 1,
    });
    expect(await device.listTitles()).toEqual(['Local newer', 'Local older', 'Local trashed']);
  });

  test('keeps the later version of each record and deletes nothing', async () => {
    await restoreData(device.runtime, file);
    expect(await device.listTitles()).toEqual([
      'Exported deleted',
      'Exported missing',
      'Exported older',
      'Local newer',
      'Local trashed',
    ]);
  });

  test('a second restore has nothing to write', async () => {
    await restoreData(device.runtime, file);
    expect((await previewRestore(device.runtime, file)).recordsToWrite).toEqual([]);
  });
});

test('a record restored after its tombstone was purged returns on every device', async () => {
  const [phone, tablet] = await createCloudDevices();
  await phone.putNote('a', 'Lease');
  const file = await exportFile(phone);
  await phone.deleteNoteRecord('a');
  await phone.syncNow();
  phone.clock.advanceBy(45 * DAY_MS);
  await syncInOrder(phone, tablet);
  await restoreData(phone.runtime, file);
  await syncInOrder(phone, tablet);
  expect(await tablet.listTitles()).toEqual(['Lease']);
});

test('records restored after deleting everywhere reach a device that had not yet heard of it', async () => {
  const [phone, tablet] = await createCloudDevices();
  await phone.putNote('a', 'Lease');
  await syncInOrder(phone, tablet);
  const file = await exportFile(phone);
  await deleteAllData(phone.runtime, 'everywhere');
  await restoreData(phone.runtime, file);
  await syncInOrder(phone, tablet, phone);
  expect([await phone.listTitles(), await tablet.listTitles()]).toEqual([['Lease'], ['Lease']]);
});
