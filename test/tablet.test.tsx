import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { putRecord } from '../src/domain/records/changes';
import { fillField, pressButton, pressControl, renderApp, waitUntilTextIsGone } from './renderApp';

const records = [
  putRecord('note', 'wifi', { title: 'Guest wifi', body: 'On the fridge' }),
  putRecord('note', 'paint', { title: 'Hallway paint', body: 'Warm white' }),
];

async function resizeWindow(width) {
  await fireEvent(await screen.findByTestId('app-window'), 'layout', { nativeEvent: { layout: { width } } });
}

async function openNoteBesideList() {
  await renderApp({ records, path: 'area/notes' });
  await resizeWindow(834);
  await pressButton(/^Guest wifi/);
  await within(screen.getByTestId('detail-pane')).findByText('On the fridge');
}

test.each([
  [767, 'tab-bar'],
  [768, 'sidebar'],
])('at %i points navigates with the %s', async (width, expectedTestId) => {
  await renderApp();
  await resizeWindow(width);
  expect(screen.getByTestId(expectedTestId)).toBeOnTheScreen();
});

test('opens an area from the sidebar', async () => {
  await renderApp({ records });
  await resizeWindow(1440);
  await pressControl('tab', 'Notes');
  expect(await screen.findByRole('button', { name: /^Guest wifi/ })).toBeOnTheScreen();
});

test('replaces the detail when another row of the list is chosen', async () => {
  await openNoteBesideList();
  await pressButton(/^Hallway paint/);
  expect(await within(screen.getByTestId('detail-pane')).findByText('Warm white')).toBeOnTheScreen();
});

test('keeps the selected record when the window narrows', async () => {
  await openNoteBesideList();
  await resizeWindow(500);
  expect(within(screen.getByTestId('detail-pane')).getByText('On the fridge')).toBeVisible();
});

test('stays on the list after the selected record is deleted', async () => {
  await openNoteBesideList();
  await pressButton('Delete note');
  await waitFor(() => expect(screen.queryByTestId('detail-pane')).toBeNull());
  expect(screen.getByTestId('list-pane')).toBeVisible();
});

test('keeps a draft through a rotation', async () => {
  await renderApp({ path: 'form/task' });
  await fillField('Title', 'Buy stamps');
  await resizeWindow(1194);
  expect(screen.getByDisplayValue('Buy stamps')).toBeOnTheScreen();
});

test('saves a form with Return', async () => {
  const { reader } = await renderApp({ path: 'form/task' });
  await resizeWindow(1440);
  await fillField('Title', 'Buy stamps');
  await fireEvent(screen.getByLabelText('Title'), 'submitEditing');
  await waitUntilTextIsGone('New task');
  expect(await reader.countRecords('task')).toBe(1);
});
