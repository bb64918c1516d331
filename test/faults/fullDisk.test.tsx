import { screen } from '@testing-library/react-native';

import { putRecord } from '../../src/domain/records/changes';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

/** Fails every write of a record with SQLite's message for a full disk. Resolves to the function that ends it. */
async function simulateFullDisk(database) {
  await database.execAsync(`CREATE TEMP TRIGGER full_disk BEFORE INSERT ON record
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  return () => database.execAsync('DROP TRIGGER full_disk');
}

test('saves a form on the second try, once there is space', async () => {
  const { database, reader } = await renderApp({ path: 'form/note' });
  const freeDiskSpace = await simulateFullDisk(database);
  await fillField('Title', 'Guest wifi');
  await pressButton('Save');
  await screen.findByText(/^Couldn’t save/);
  await freeDiskSpace();
  await pressButton('Save');
  await screen.findByText('Guest wifi');
  expect(await reader.listRecords('note')).toMatchObject([{ title: 'Guest wifi' }]);
});

test('keeps the text of a capture', async () => {
  const { database } = await renderApp({ path: 'capture' });
  await simulateFullDisk(database);
  await fillField('What’s on your mind?', 'Buy stamps');
  await pressButton('Save');
  await screen.findByText(/^Couldn’t save/);
  expect(screen.getByDisplayValue('Buy stamps')).toBeOnTheScreen();
});

test('unchecks a task whose completion was not written', async () => {
  const records = [putRecord('task', 'stamps', { title: 'Buy stamps' })];
  const { database } = await renderApp({ path: 'area/tasks', records });
  await simulateFullDisk(database);
  await pressControl('checkbox', /Buy stamps/);
  await screen.findByText(/^Couldn’t save/);
  expect(await screen.findByRole('checkbox', { name: /Buy stamps/, checked: false })).toBeOnTheScreen();
});

test('stays on a note whose deletion was not written', async () => {
  const records = [putRecord('note', 'wifi', { title: 'Guest wifi', body: 'On the fridge' })];
  const { database } = await renderApp({ path: 'record/note/wifi', records });
  await simulateFullDisk(database);
  await pressButton('Delete note');
  await screen.findByText(/^Couldn’t save/);
  expect(screen.getByRole('button', { name: 'Delete note' })).toBeOnTheScreen();
});

test('reports a setting that was not written', async () => {
  const { services } = await renderApp({ path: 'settings/theme' });
  services.keyValueStore.setItem = () => Promise.reject(new Error('No space left on device'));
  await pressControl('radio', /Dark/);
  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
});
