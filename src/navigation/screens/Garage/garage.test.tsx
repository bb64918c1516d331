import { screen } from '@testing-library/react-native';

import { deleteWithConfirmation } from '../../../../test/deleteWithConfirmation';
import {
  fillField,
  pickOption,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const units = { distanceUnit: 'km', volumeUnit: 'L' };
const records = [
  putRecord('vehicle', 'civic', { name: 'Civic', ...units, registrationDue: '2027-01-20' }),
  putRecord('mileageLog', 'reading', { vehicleId: 'civic', date: '2027-01-10', odometer: 50_000 }),
];
const detailPath = 'record/vehicle/civic';

test('creates a vehicle with its own units and first reading', async () => {
  await renderApp({ records, path: 'area/garage' });
  await pressButton('Add a vehicle');
  await fillField('Name', 'Mustang');
  await fillField('Odometer', '12000');
  await pressControl('radio', 'Miles');
  await pressButton('Save');
  expect(await screen.findByText('12,000 mi')).toBeOnTheScreen();
});

test('shows a new name on the detail screen', async () => {
  await renderApp({ records, path: detailPath });
  await pressButton('Edit');
  await fillField('Name', 'Honda');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'Honda' })).toBeOnTheScreen();
});

test('restores a deleted vehicle and its logs with Undo', async () => {
  await renderApp({ records, path: 'area/garage' });
  await pressButton(/^Civic/);
  await deleteWithConfirmation('Delete vehicle', 'Delete Civic?');
  await screen.findByText(/^Add a vehicle to track/);
  await pressButton('Undo');
  expect(await screen.findByText('50,000 km')).toBeOnTheScreen();
});

test('logs fuel typed with decimal commas in the English app', async () => {
  const { reader } = await renderApp({ records, path: 'form/fuelLog' });
  await fillField('Volume', '38,5');
  await fillField('Cost', '42,35');
  await fillField('Odometer', '50420');
  await pressButton('Save');
  await waitUntilTextIsGone('Filled the tank');
  expect(await reader.listRecords('fuelLog')).toMatchObject([
    { volume: 38.5, costMinor: 4235, odometer: 50_420 },
  ]);
});

test.each([
  ['fuelLog', 'volume=30'],
  ['serviceLog', 'description=Tyre'],
])('saves a %s in the chosen currency', async (collection, parameter) => {
  const { reader } = await renderApp({ records, path: `form/${collection}?${parameter}&odometer=50400` });
  await fillField('Cost', '4500');
  await pickOption('Currency', 'JPY');
  await pressButton('Save');
  await waitUntilTextIsGone('Currency');
  expect(await reader.listRecords(collection)).toMatchObject([{ costMinor: 4500, currency: 'JPY' }]);
});

test('logs a service from a link for the chosen vehicle', async () => {
  const { reader } = await renderApp({
    records: [...records, putRecord('vehicle', 'vespa', { name: 'Vespa', ...units })],
    path: 'form/serviceLog?description=Brakes&cost=80.5&odometer=900',
  });
  await pressControl('radio', 'Vespa');
  await pressButton('Save');
  await waitUntilTextIsGone('Log a service');
  expect(await reader.listRecords('serviceLog')).toMatchObject([
    { vehicleId: 'vespa', description: 'Brakes', costMinor: 8050 },
  ]);
});

test('corrects the mileage by editing its reading', async () => {
  await renderApp({ records, path: detailPath });
  await pressButton(/^Mileage update/);
  await fillField('Odometer', '5000');
  await pressButton('Save');
  expect(await screen.findByText('5,000 km')).toBeOnTheScreen();
});

test('deletes a reading from its form', async () => {
  await renderApp({ records, path: detailPath });
  await pressButton(/^Mileage update/);
  await screen.findByText('Edit mileage');
  await pressButton('Delete');
  expect(await screen.findByText('No reading')).toBeOnTheScreen();
});

test('moves a renewed registration on one year', async () => {
  await renderApp({ records, path: detailPath });
  await pressButton('Renew');
  expect(await screen.findByText(/^Jan 20, 2028/)).toBeOnTheScreen();
});

test('returns to the filled-in fuel form after the first vehicle is added', async () => {
  await renderApp({ path: 'form/fuelLog?volume=38.5' });
  await pressButton('Add a vehicle');
  await fillField('Name', 'Golf');
  await pressButton('Save');
  expect(await screen.findByDisplayValue('38.5')).toBeOnTheScreen();
});
