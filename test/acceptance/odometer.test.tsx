import { screen } from '@testing-library/react-native';

import { putRecord } from '../../src/domain/records/changes';
import { fillField, pressButton, renderApp } from '../renderApp';

test('acceptance 9: rejects fuel at 49,000 for a vehicle at 50,000 and saves nothing', async () => {
  const { reader } = await renderApp({
    path: 'record/vehicle/civic',
    records: [
      putRecord('vehicle', 'civic', { name: 'Civic', distanceUnit: 'km', volumeUnit: 'L' }),
      putRecord('mileageLog', 'reading', { vehicleId: 'civic', date: '2027-01-12', odometer: 50_000 }),
    ],
  });
  await pressButton('Log fuel');
  await fillField('Volume', '38.4');
  await fillField('Cost', '61.05');
  await fillField('Odometer', '49,000');
  await pressButton('Save');
  expect(await screen.findByText('Civic is already at 50,000 km. Enter that or more.')).toBeOnTheScreen();
  expect(await reader.countRecords('fuelLog')).toBe(0);
});
