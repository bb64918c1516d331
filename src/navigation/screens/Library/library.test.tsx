import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const records = [putRecord('libraryItem', 'stoner', { title: 'Stoner', status: 'inProgress' })];

test('creates a film in the queue', async () => {
  const { reader } = await renderApp({ path: 'form/libraryItem' });
  await fillField('Title', 'Roma');
  await pressControl('radio', 'Film');
  await pressButton('Save');
  await waitUntilTextIsGone('Add to your library');
  expect(await reader.listRecords('libraryItem')).toMatchObject([
    { title: 'Roma', format: 'film', status: 'queued' },
  ]);
});

test('shows edited notes on the detail screen', async () => {
  await renderApp({ records, path: 'record/libraryItem/stoner' });
  await pressButton('Edit');
  await fillField('Notes', 'A quiet book.');
  await pressButton('Save');
  expect(await screen.findByText('A quiet book.')).toBeOnTheScreen();
});

test('restores a deleted item with Undo', async () => {
  await renderApp({ records, path: 'area/library' });
  await pressButton(/^Stoner/);
  await pressButton('Delete from library');
  await screen.findByText(/^Keep the books/);
  await pressButton('Undo');
  expect(await screen.findByText('Stoner')).toBeOnTheScreen();
});

test('counts an item that is finished from the list in this year', async () => {
  await renderApp({ records, path: 'area/library' });
  await pressButton('Finish: Stoner');
  await screen.findByText(/^Keep the books/);
  await pressControl('tab', 'Finished');
  expect(await screen.findByText('1 title')).toBeOnTheScreen();
});

test('shows an error for a finish date after today', async () => {
  await renderApp({ records, path: 'form/libraryItem?id=stoner' });
  await pressControl('radio', 'Finished');
  await pickDateTime('Finished on', '2027-01-13');
  await pressButton('Save');
  expect(await screen.findByText('Choose today or an earlier day.')).toBeOnTheScreen();
});

test('lists an item that is added from Finished there', async () => {
  await renderApp({ records, path: 'area/library?section=finished' });
  await fireEvent.press((await screen.findAllByRole('button', { name: 'Add a title' }))[0]);
  await fillField('Title', 'Dune');
  await pressButton('Save');
  expect(await screen.findByText('Dune')).toBeOnTheScreen();
});
