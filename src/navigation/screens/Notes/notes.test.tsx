import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const records = [
  putRecord('note', 'wifi', { title: 'Guest wifi', body: 'On the fridge' }),
  putRecord('note', 'shelf', { kind: 'idea', title: 'A shelf over the door' }),
];

test('creates an idea with tags', async () => {
  const { reader } = await renderApp({ path: 'form/note' });
  await pressControl('radio', 'Idea');
  await fillField('Title', 'Herb garden');
  await fillField('Tags', 'home, #spring');
  await pressButton('Save');
  await waitUntilTextIsGone('New idea');
  expect(await reader.listRecords('note')).toMatchObject([
    { kind: 'idea', title: 'Herb garden', tags: ['home', 'spring'] },
  ]);
});

test('shows an edit on the detail screen', async () => {
  await renderApp({ records, path: 'record/note/wifi' });
  await pressButton('Edit');
  await fillField('Text', 'Under the router');
  await pressButton('Save');
  expect(await screen.findByText('Under the router')).toBeOnTheScreen();
});

test('deletes a note', async () => {
  const { reader } = await renderApp({ records, path: 'record/note/wifi' });
  await pressButton('Delete note');
  await screen.findByText('Note deleted');
  expect(await reader.getRecord('note', 'wifi')).toBeNull();
});

test('lists only the chosen kind', async () => {
  await renderApp({ records, path: 'area/notes' });
  await screen.findByRole('button', { name: /^Guest wifi/ });
  await pressControl('tab', 'Ideas');
  await waitUntilTextIsGone('On the fridge');
  expect(screen.getByRole('button', { name: 'A shelf over the door' })).toBeOnTheScreen();
});

test('opens Search from the list', async () => {
  await renderApp({ path: 'area/notes' });
  await screen.findByRole('tab', { name: 'Quotes' });
  await pressButton('Search');
  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});
