import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createDevice, DAY_MS, syncInOrder } from '../../../test/syncDevices';
import { createTemporaryDirectory, openSyncDirectory } from '../../../test/temporaryDirectory';
import { deleteAllData } from '../backup/deleteAllData';
import { createDirectoryRepository } from './directoryRepository';

function createDirectoryDevice(directoryPath) {
  const repository = createDirectoryRepository(openSyncDirectory(directoryPath), randomUUID);
  const openAccount = async () => ({ id: directoryPath, name: 'Mirador', repository });
  return createDevice({ services: { cloud: { provider: 'directory', openAccount } } });
}

function listPaths(directoryPath) {
  return readdirSync(directoryPath).map((name) => path.join(directoryPath, name));
}

let directoryPath, phone, tablet;
beforeEach(async () => {
  directoryPath = createTemporaryDirectory();
  [phone, tablet] = await Promise.all([
    createDirectoryDevice(directoryPath),
    createDirectoryDevice(directoryPath),
  ]);
  await phone.putNote('a', 'Lease');
  await phone.syncNow();
});

test('two stores exchange edits through one directory', async () => {
  await tablet.putNote('b', 'Groceries');
  await syncInOrder(tablet, phone);
  expect([await phone.listTitles(), await tablet.listTitles()]).toEqual([
    ['Groceries', 'Lease'],
    ['Groceries', 'Lease'],
  ]);
});

test('reads a partly copied file once it is complete', async () => {
  const [filePath] = listPaths(directoryPath);
  const text = readFileSync(filePath, 'utf8');
  writeFileSync(filePath, text.slice(0, 40));
  await tablet.syncNow();
  expect(await tablet.listTitles()).toEqual([]);

  writeFileSync(filePath, text);
  await tablet.syncNow();
  expect(await tablet.listTitles()).toEqual(['Lease']);
});

test('keeps both texts when the provider delivers two uploads late', async () => {
  const otherPath = createTemporaryDirectory();
  const laptop = await createDirectoryDevice(otherPath);
  async function copyFilesAndSync() {
    cpSync(directoryPath, otherPath, { recursive: true });
    cpSync(otherPath, directoryPath, { recursive: true });
    await syncInOrder(phone, laptop);
  }
  await copyFilesAndSync();
  await phone.editNote('a', { title: 'From the phone' });
  laptop.clock.advanceBy(1000);
  await laptop.editNote('a', { title: 'From the laptop' });
  await syncInOrder(phone, laptop);

  await copyFilesAndSync();
  await copyFilesAndSync();
  expect(await laptop.listTitles()).toEqual(['From the laptop', 'From the phone (other version)']);
});

test('uploads again when the user empties the directory', async () => {
  listPaths(directoryPath).forEach((filePath) => rmSync(filePath));
  await syncInOrder(phone, tablet);
  expect(await tablet.listTitles()).toEqual(['Lease']);
});

test('merges the files of 60 single edits and loses none of them', async () => {
  for (let index = 0; index < 60; index++) {
    await phone.putNote(`n${index}`, 'Note');
    await phone.syncNow();
  }
  await tablet.syncNow();
  expect(listPaths(directoryPath)).toHaveLength(11);
  expect(await tablet.listTitles()).toHaveLength(61);
});

test('removes the text of a purged note from every file', async () => {
  await phone.deleteNoteRecord('a');
  await phone.syncNow();
  phone.clock.advanceBy(31 * DAY_MS);
  await phone.syncNow();
  const text = listPaths(directoryPath).map((filePath) => readFileSync(filePath, 'utf8'));
  expect(text.join()).not.toContain('Lease');
});

test('deleting everywhere empties the other store and spares unrelated files', async () => {
  await tablet.syncNow();
  writeFileSync(path.join(directoryPath, 'taxes.jsonl'), 'unrelated');
  await deleteAllData(phone.runtime, 'everywhere');
  await syncInOrder(phone, tablet);
  expect(await tablet.listTitles()).toEqual([]);
  expect(readdirSync(directoryPath)).toContain('taxes.jsonl');
});
