import { screen } from '@testing-library/react-native';

import {
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const records = [putRecord('delivery', 'lamp', { label: 'Desk lamp', expectedDate: '2027-01-10' })];

test('creates a delivery', async () => {
  const { reader } = await renderApp({ path: 'form/delivery' });
  await fillField('What is coming', 'Boots');
  await fillField('Carrier', 'DHL');
  await pickDateTime('Expected date', '2027-01-15');
  await pressButton('Save');
  await waitUntilTextIsGone('New delivery');
  expect(await reader.listRecords('delivery')).toMatchObject([
    { label: 'Boots', carrier: 'DHL', expectedDate: '2027-01-15', arrivedOn: null },
  ]);
});

test('shows an edit on the detail screen', async () => {
  await renderApp({ records, path: 'record/delivery/lamp' });
  await pressButton('Edit');
  await pickDateTime('Expected date', '2027-01-13');
  await pressButton('Save');
  expect(await screen.findByText('Expected tomorrow')).toBeOnTheScreen();
});

test('restores a deleted delivery with Undo', async () => {
  await renderApp({ records, path: 'area/deliveries' });
  await pressButton(/^Desk lamp/);
  await pressButton('Delete delivery');
  await screen.findByText(/^Add what you have ordered/);
  await pressButton('Undo');
  expect(await screen.findByText('2 days late')).toBeOnTheScreen();
});

test('marks a delivery arrived from its row', async () => {
  await renderApp({ records, path: 'area/deliveries' });
  await pressControl('checkbox', 'Desk lamp');
  expect(await screen.findByText('Arrived today')).toBeOnTheScreen();
});

test('marks a delivery arrived from its Today card', async () => {
  await renderApp({ records });
  await pressButton('Mark Desk lamp as arrived');
  expect(await screen.findByText('Everything has arrived')).toBeOnTheScreen();
});

test('stays arrived when "Mark as arrived" is tapped twice', async () => {
  const { reader } = await renderApp({ records, path: 'record/delivery/lamp' });
  await pressButton('Mark as arrived');
  await pressButton('Mark as not arrived');
  expect(await reader.getRecord('delivery', 'lamp')).toMatchObject({ arrivedOn: '2027-01-12' });
});
