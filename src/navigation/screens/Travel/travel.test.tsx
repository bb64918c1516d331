import { screen } from '@testing-library/react-native';

import { deleteWithConfirmation } from '../../../../test/deleteWithConfirmation';
import {
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { trackTextRenders } from '../../../../test/trackTextRenders';
import { putRecord } from '../../../domain/records/changes';

const records = [
  putRecord('trip', 'rome', { name: 'Rome', startDate: '2027-02-01', endDate: '2027-02-03' }),
  putRecord('tripItem', 'hat', { tripId: 'rome', list: 'packing', text: 'Hat' }),
];

test('creates a trip', async () => {
  const { reader } = await renderApp({ path: 'form/trip' });
  await fillField('Name', 'Oslo');
  await pickDateTime('First day', '2027-03-01');
  await pickDateTime('Last day', '2027-03-05');
  await pressButton('Save');
  await waitUntilTextIsGone('New trip');
  expect(await reader.listRecords('trip')).toMatchObject([
    { name: 'Oslo', startDate: '2027-03-01', endDate: '2027-03-05' },
  ]);
});

test('opens the packing list of a new trip after saving it', async () => {
  await renderApp({ path: 'form/trip?name=Oslo&startDate=2027-03-01&endDate=2027-03-05' });
  await pressButton('Save');
  expect(await screen.findByText(/^Nothing to pack yet/)).toBeOnTheScreen();
});

test('prefills the last day with the first', async () => {
  await renderApp({ path: 'form/trip' });
  await pickDateTime('First day', '2027-03-01');
  expect(await screen.findByRole('button', { name: 'Last day: March 1' })).toBeOnTheScreen();
});

test('shows an error under a last day before the first', async () => {
  await renderApp({ records, path: 'form/trip?id=rome' });
  await pickDateTime('Last day', '2027-01-31');
  await pressButton('Save');
  expect(await screen.findByText('A trip can’t end before it starts.')).toBeOnTheScreen();
});

test('shows an edit on the detail screen', async () => {
  await renderApp({ records, path: 'record/trip/rome' });
  await pressButton('Edit');
  await pickDateTime('First day', '2027-01-22');
  await pressButton('Save');
  expect(await screen.findByText('In 10 days')).toBeOnTheScreen();
});

test('restores a deleted trip and its packing list with Undo', async () => {
  await renderApp({ records, path: 'area/travel' });
  await pressButton(/Rome/);
  await deleteWithConfirmation('Delete trip', 'Delete Rome?');
  await screen.findByText(/^Add a trip to get a packing list/);
  await pressButton('Undo');
  expect(await screen.findByText(/0 of 1 packed/)).toBeOnTheScreen();
});

test('adds a to-do inline', async () => {
  const { reader } = await renderApp({ records, path: 'record/trip/rome' });
  await pressControl('tab', 'To-dos');
  await fillField('Add a to-do', 'Check in');
  await pressButton('Add');
  await screen.findByRole('checkbox', { name: 'Check in' });
  expect(await reader.listRecords('tripItem', { where: { list: 'todo' } })).toMatchObject([
    { tripId: 'rome', text: 'Check in' },
  ]);
});

test('updates the progress when an item is packed', async () => {
  await renderApp({ records, path: 'record/trip/rome' });
  await pressControl('checkbox', 'Hat');
  expect(await screen.findByText(/All packed/)).toBeOnTheScreen();
});

test('copies the packing list of an earlier trip', async () => {
  const earlierRecords = [
    putRecord('trip', 'oslo', { name: 'Oslo', startDate: '2026-05-01', endDate: '2026-05-03' }),
    putRecord('tripItem', 'gloves', { tripId: 'oslo', list: 'packing', text: 'Gloves', isDone: true }),
  ];
  await renderApp({ records: [...records, ...earlierRecords], path: 'record/trip/rome' });
  await pressButton('Copy from an earlier trip');
  await pressButton(/^Oslo/);
  expect(await screen.findByRole('checkbox', { name: 'Gloves' })).not.toBeChecked();
});

test('lists only what falls while the user is away', async () => {
  const deliveries = ['01-31', '02-01', '02-03', '02-04'].map((day) =>
    putRecord('delivery', day, { label: `Parcel ${day}`, expectedDate: `2027-${day}` }),
  );
  await renderApp({ records: [...records, ...deliveries], path: 'record/trip/rome' });
  await pressControl('tab', 'While away');
  const titles = await screen.findAllByText(/^Parcel/);
  expect(titles.map(({ props }) => props.children)).toEqual(['Parcel 02-01', 'Parcel 02-03']);
});

test('re-renders no other row when an item is packed', async () => {
  const items = ['Sock 1', 'Sock 2'].map((text) =>
    putRecord('tripItem', text, { tripId: 'rome', list: 'packing', text }),
  );
  await renderApp({ records: [...records, ...items], path: 'record/trip/rome' });
  await screen.findByText(/0 of 3 packed/);
  await screen.findByText('Sock 2');
  const listRerenderedTexts = trackTextRenders();
  await pressControl('checkbox', 'Hat');
  await screen.findByText('Packed');
  expect(listRerenderedTexts().filter((text) => text.startsWith('Sock'))).toEqual([]);
});
