import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPickedFile } from '../../../../dev/fakeFiles';
import { buildCard, buildFuellyFile, buildTodoistFile } from '../../../../test/importFixtures';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

async function pickFile(content, options) {
  const app = await renderApp({ path: 'settings/import', ...options });
  app.services.files.fileToPick = createPickedFile('1000042', content);
  await pressButton(/^Contact cards/);
  return app;
}

test('previews contacts with their skipped rows, and writes nothing yet', async () => {
  const { reader } = await renderApp({ path: 'settings/import' });
  await pressButton(/^Contacts/);
  expect(await screen.findByText('5 people to add')).toBeOnTheScreen();
  expect(await screen.findByText('This contact has no name.')).toBeOnTheScreen();
  expect(await reader.countRecords('person')).toBe(0);
});

test('imports a file whose name has no extension', async () => {
  const { reader } = await pickFile(buildCard('FN:Noor'));
  await pressButton('Import');
  await screen.findByText('Added 1 person');
  expect(await reader.listRecords('person')).toMatchObject([{ name: 'Noor' }]);
});

test('imports once on a double tap', async () => {
  const { runtime } = await pickFile(buildCard('FN:Noor'));
  const commitChanges = jest.spyOn(runtime, 'commitChanges');
  const button = await screen.findByRole('button', { name: 'Import' });
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
  await screen.findByText('Added 1 person');
  expect(commitChanges).toHaveBeenCalledTimes(1);
});

test('Undo removes what the import added', async () => {
  const { reader } = await pickFile(buildCard('FN:Noor'));
  await pressButton('Import');
  await pressButton('Undo import');
  await screen.findByText('Import undone');
  expect(await reader.countRecords('person')).toBe(0);
});

test('Cancel adds nothing while the import is being saved', async () => {
  const { reader, runtime } = await pickFile(buildCard('FN:Noor'));
  const releaseLock = await runtime.writeLock.acquire();
  await pressButton('Import');
  await pressButton('Cancel');
  releaseLock();
  await screen.findByText('Import cancelled. Nothing was added.');
  expect(await reader.countRecords('person')).toBe(0);
});

test('Cancel leaves a source that does not answer', async () => {
  const { environment } = await renderApp({ path: 'settings/import' });
  environment.failureModes.contacts = 'hang';
  await pressButton(/^Contacts/);
  await pressButton('Cancel');
  expect(screen.getByText('From this device')).toBeOnTheScreen();
});

test('says when there is nothing new', async () => {
  await pickFile(buildCard('FN:Noor'), { records: [putRecord('person', 'noor', { name: 'Noor' })] });
  expect(await screen.findByText('Everything here is already in Mirador.')).toBeOnTheScreen();
});

test('does not list as skipped a task that only loses its date', async () => {
  await pickFile(buildTodoistFile('Descale the kettle,every 6 weeks'));
  await screen.findByText('Without their date');
  expect(screen.queryByText('Skipped')).toBeNull();
});

test('asks how to read an ambiguous date', async () => {
  await pickFile(buildFuellyFile('01/02/2024,100,5,1'));
  await pressButton('Day, then month');
  expect(await screen.findByText('Feb 1, 2024')).toBeOnTheScreen();
});

test('names the encoding of a file that does not decode', async () => {
  await pickFile(new Uint8Array([0x49, 0x6e, 0xe9, 0x73]));
  expect(await screen.findByText(/isn’t UTF-8 text/)).toBeOnTheScreen();
});

test('reads contacts after a denied permission is granted in settings', async () => {
  const { environment } = await renderApp({ path: 'settings/import' });
  environment.failureModes.contacts = 'denied';
  await pressButton(/^Contacts/);
  await pressButton('Enable in settings');
  await pressButton('Retry');
  expect(await screen.findByText('5 people to add')).toBeOnTheScreen();
});

test('the empty People screen leads to Import', async () => {
  await renderApp({ path: 'area/people' });
  await pressButton('Import contacts');
  expect(await screen.findByText('From this device')).toBeOnTheScreen();
});
