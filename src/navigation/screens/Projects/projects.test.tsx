import { screen } from '@testing-library/react-native';

import { deleteWithConfirmation } from '../../../../test/deleteWithConfirmation';
import { fillField, pickDateTime, pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const records = [
  putRecord('project', 'move', { title: 'Move flat' }),
  putRecord('task', 'van', { title: 'Book the van', projectId: 'move' }),
  putRecord('task', 'notice', {
    title: 'Give notice',
    projectId: 'move',
    doneAt: '2027-01-10T15:00:00.000Z',
  }),
];

test('opens a new project after saving it', async () => {
  await renderApp({ path: 'form/project' });
  await fillField('Title', 'Paint the hall');
  await pickDateTime('Due date', '2027-01-15');
  await pressButton('Save');
  await screen.findByText('No tasks yet');
  expect(screen.getByText('Due on Friday')).toBeOnTheScreen();
});

test('shows an edit on the detail screen', async () => {
  await renderApp({ records, path: 'record/project/move' });
  await pressButton('Edit');
  await fillField('Title', 'Move house');
  await pressButton('Save');
  expect(await screen.findByText('Move house')).toBeOnTheScreen();
});

test('restores a deleted project and its tasks with Undo', async () => {
  await renderApp({ records, path: 'area/projects' });
  await pressButton(/^Move flat/);
  await deleteWithConfirmation('Delete project', 'Its 2 tasks go with it.');
  await screen.findByText(/^Break something big/);
  await pressButton('Undo');
  expect(await screen.findByText('1 of 2 tasks')).toBeOnTheScreen();
});

test('adds a task to the project', async () => {
  await renderApp({ records, path: 'record/project/move' });
  await pressButton('Add a task');
  await fillField('Title', 'Buy boxes');
  await pressButton('Save');
  expect(await screen.findByText('1 of 3 tasks')).toBeOnTheScreen();
});

test('updates the progress when a task is checked off', async () => {
  await renderApp({ records, path: 'record/project/move' });
  await pressControl('checkbox', 'Book the van');
  expect(await screen.findByText('2 of 2 tasks')).toBeOnTheScreen();
});

test('changes the status from the detail screen', async () => {
  await renderApp({ records, path: 'record/project/move' });
  await pressControl('radio', 'On hold');
  expect(await screen.findByRole('radio', { name: 'On hold', checked: true })).toBeOnTheScreen();
});

test('offers to finish the project once its last task is done', async () => {
  const { reader } = await renderApp({ records, path: 'record/project/move' });
  await pressControl('checkbox', 'Book the van');
  await pressButton('Mark as done');
  await screen.findByText('Project done');
  expect((await reader.getRecord('project', 'move')).status).toBe('done');
});
