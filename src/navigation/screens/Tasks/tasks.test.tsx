import { screen } from '@testing-library/react-native';

import {
  fillField,
  pickDateTime,
  pickOption,
  pressButton,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const records = [putRecord('task', 'lease', { title: 'Send the lease', dueDate: '2027-01-14' })];

test('creates a repeating task', async () => {
  const { reader } = await renderApp({ path: 'form/task' });
  await fillField('Title', 'Water the plants');
  await pickDateTime('Due date', '2027-01-15');
  await pickOption('Repeat', 'Every week');
  await pressButton('Save');
  await waitUntilTextIsGone('New task');
  expect(await reader.listRecords('task')).toMatchObject([
    { title: 'Water the plants', dueDate: '2027-01-15', repeat: 'weekly' },
  ]);
});

test('shows an edit on the detail screen', async () => {
  await renderApp({ records, path: 'record/task/lease' });
  await pressButton('Edit');
  await fillField('Title', 'Sign the lease');
  await pressButton('Save');
  expect(await screen.findByText('Sign the lease')).toBeOnTheScreen();
});

test('restores a deleted task with Undo', async () => {
  await renderApp({ records, path: 'area/tasks' });
  await pressButton(/Send the lease/);
  await pressButton('Delete');
  await screen.findByText('Add a task, and it shows up on Today when it is due.');
  await pressButton('Undo');
  expect(await screen.findByText('Send the lease')).toBeOnTheScreen();
});

test('shows an error under an empty title', async () => {
  await renderApp({ path: 'form/task' });
  await pressButton('Save');
  expect(await screen.findByText('Fill this in to save.')).toBeOnTheScreen();
});

test('asks before discarding edits', async () => {
  await renderApp({ path: 'form/task' });
  await fillField('Title', 'Buy stamps');
  await pressButton('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the typed text when the disk is full', async () => {
  const { database } = await renderApp({ path: 'form/task' });
  await database.execAsync('PRAGMA max_page_count = 1');
  await fillField('Title', 'Buy stamps');
  await fillField('Notes', 'long '.repeat(10_000));
  await pressButton('Save');
  await screen.findByText(/^Couldn’t save/);
  expect(screen.getByDisplayValue('Buy stamps')).toBeOnTheScreen();
});
