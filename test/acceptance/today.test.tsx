import { screen, within } from '@testing-library/react-native';

import { putRecord } from '../../src/domain/records/changes';
import { pressControl, renderApp } from '../renderApp';

test('acceptance 5: a task checked on Today is done and leaves Needs you', async () => {
  const { reader } = await renderApp({
    records: [putRecord('task', 'lease', { title: 'Send the lease', dueDate: '2027-01-12' })],
  });
  await pressControl('checkbox', 'Send the lease');
  await within(screen.getByTestId('needs-you')).findByText('All clear');
  expect((await reader.getRecord('task', 'lease')).doneAt).toBe('2027-01-12T15:00:00.000Z');
});
