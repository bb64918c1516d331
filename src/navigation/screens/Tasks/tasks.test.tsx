import { screen } from '@testing-library/react-native';

import {
  fillField,
  pickDateTime,
  pickOption,
  pressButton,
  pressControl,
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
  await pressButton('Delete task');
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

test('advances a repeating task by one occurrence on a double tap', async () => {
  const task = putRecord('task', 'plants', {
    title: 'Water the plants',
    dueDate: '2027-01-12',
    repeat: 'weekly',
  });
  const { reader } = await renderApp({ records: [task], path: 'record/task/plants' });
  await pressButton('Mark as done');
  await screen.findByText('January 19');
  await pressButton('Mark as done');
  expect(await reader.getRecord('task', 'plants')).toMatchObject({ dueDate: '2027-01-19' });
});

test('leaves a task done on a double tap', async () => {
  const { reader } = await renderApp({ records, path: 'record/task/lease' });
  await pressButton('Mark as done');
  await pressButton('Mark as not done');
  expect(await reader.countRecords('task', { isActive: true })).toBe(0);
});

test.each([
  ['the Tasks card', undefined],
  ['the list', 'area/tasks'],
])('says on %s that all is done once the last task is checked off', async (_, path) => {
  await renderApp({ records, path });
  await pressControl('checkbox', 'Send the lease');
  expect(await screen.findByText('All done')).toBeOnTheScreen();
});
