import { screen } from '@testing-library/react-native';

import {
  fillField,
  pickDateTime,
  pressButton,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const records = [
  putRecord('journalEntry', 'snow', { date: '2027-01-11', title: 'Snow', body: 'It fell all night.' }),
];

async function typeNewEntry(body) {
  await pressButton('Write an entry');
  await fillField('Entry', body);
}

test('creates an entry for an earlier day', async () => {
  const { reader } = await renderApp({ path: 'form/journalEntry' });
  await fillField('Entry', 'A long walk.');
  await pickDateTime('Date', '2027-01-10');
  await pressButton('Done');
  await waitUntilTextIsGone('New entry');
  expect(await reader.listRecords('journalEntry')).toMatchObject([
    { date: '2027-01-10', body: 'A long walk.' },
  ]);
});

test('shows an edit on the detail screen', async () => {
  await renderApp({ records, path: 'record/journalEntry/snow' });
  await pressButton('Edit');
  await fillField('Entry', 'It melted by noon.');
  await pressButton('Done');
  await waitUntilTextIsGone('Edit entry');
  expect(await screen.findByText('It melted by noon.')).toBeOnTheScreen();
});

test('restores a deleted entry with Undo', async () => {
  await renderApp({ records, path: 'area/journal' });
  await pressButton(/Snow/);
  await pressButton('Delete entry');
  await screen.findByText(/^Write a few lines/);
  await pressButton('Undo');
  expect(await screen.findByText('Snow')).toBeOnTheScreen();
});

test('creates nothing when the editor is closed without text', async () => {
  const { reader } = await renderApp({ path: 'form/journalEntry' });
  await pressButton('Done');
  await waitUntilTextIsGone('New entry');
  expect(await reader.countRecords('journalEntry')).toBe(0);
});

test.each([
  ['Done', 1],
  ['Back', 0],
])('text from a link followed by %s leaves %d entries', async (button, expected) => {
  const { reader } = await renderApp({ path: 'form/journalEntry?body=Hello' });
  await pressButton(button);
  await waitUntilTextIsGone('New entry');
  expect(await reader.countRecords('journalEntry')).toBe(expected);
});

test('saves after a pause in typing', async () => {
  const { reader } = await renderApp({ path: 'form/journalEntry' });
  await fillField('Entry', 'Half a thought');
  await screen.findByText('Saved');
  expect(await reader.listRecords('journalEntry')).toMatchObject([{ body: 'Half a thought' }]);
});

test('saves on Back', async () => {
  const { reader } = await renderApp({ records, path: 'area/journal' });
  await typeNewEntry('Half a thought');
  await pressButton('Back');
  await screen.findByText('12');
  expect(await reader.listRecords('journalEntry', { from: '2027-01-12' })).toMatchObject([
    { body: 'Half a thought' },
  ]);
});

test('saves when the app moves to the background', async () => {
  const { reader, runtime, setLifecycle } = await renderApp({ path: 'form/journalEntry' });
  await fillField('Entry', 'Half a thought');
  await setLifecycle('background');
  await runtime.writeLock.waitForUnlock();
  expect(await reader.listRecords('journalEntry')).toMatchObject([{ body: 'Half a thought' }]);
});

test('keeps the editor open when the write fails', async () => {
  const { database } = await renderApp({ path: 'form/journalEntry' });
  await fillField('Entry', 'Half a thought');
  await database.execAsync('PRAGMA query_only = ON');
  await pressButton('Done');
  await screen.findByText(/^Couldn’t save/);
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('reopens the text that was left after a failed write', async () => {
  const { database } = await renderApp({ records, path: 'area/journal' });
  await typeNewEntry('Half a thought');
  await database.execAsync('PRAGMA query_only = ON');
  await pressButton('Back');
  await pressButton(/Not saved yet/);
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('shows an entry from this day in an earlier year', async () => {
  await renderApp({ records, now: '2029-01-11T10:00', path: 'area/journal' });
  expect(await screen.findByText('2 years ago')).toBeOnTheScreen();
});
