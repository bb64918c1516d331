import { screen, waitFor, within } from '@testing-library/react-native';

import { AREA_KEYS } from '../../src/domain/areas/areaKeys';
import { putRecord } from '../../src/domain/records/changes';
import { PERMISSIONS } from '../../src/services/permissionService';
import { pressButton, pressControl, renderApp } from '../renderApp';

test('acceptance 1: with every permission skipped, every card says Nothing yet', async () => {
  await renderApp({ scenario: 'fresh' });
  await pressButton('Continue');
  for (let skipCount = 0; skipCount < PERMISSIONS.length; skipCount++) await pressButton('Skip');
  const isCardEmpty = (area) =>
    within(screen.getByTestId(`card-${area}`)).queryByText('Nothing yet') !== null;
  await waitFor(() => expect(AREA_KEYS.filter(isCardEmpty)).toEqual(AREA_KEYS));
});

test('acceptance 5: a task checked on Today is done and leaves Needs you', async () => {
  const { reader } = await renderApp({
    records: [putRecord('task', 'lease', { title: 'Send the lease', dueDate: '2027-01-12' })],
  });
  await pressControl('checkbox', 'Send the lease');
  await within(screen.getByTestId('needs-you')).findByText('All clear');
  expect((await reader.getRecord('task', 'lease')).doneAt).toBe('2027-01-12T15:00:00.000Z');
});
