import { screen } from '@testing-library/react-native';

import { createUnsupportedClassifier } from '../../dev/unsupportedClassifier';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

test.each([
  ['Monday', '2027-01-11', '2027-01-15'],
  ['Tuesday', '2027-01-12', '2027-01-15'],
  ['Wednesday', '2027-01-13', '2027-01-15'],
  ['Thursday', '2027-01-14', '2027-01-15'],
  ['Friday', '2027-01-15', '2027-01-15'],
  ['Saturday', '2027-01-16', '2027-01-22'],
  ['Sunday', '2027-01-17', '2027-01-22'],
])('acceptance 2: a capture on a %s becomes a task for Friday under Week', async (_, today, dueDate) => {
  const { reader } = await renderApp({
    now: `${today}T10:00`,
    services: { classifier: createUnsupportedClassifier() },
  });
  await pressButton('Capture');
  await fillField('What’s on your mind?', 'Call Ana about the lease Friday');
  await pressButton('Save');
  await screen.findByText(/^Task saved for/);
  await pressControl('tab', 'Week');
  expect(await screen.findAllByText('Call Ana about the lease')).not.toHaveLength(0);
  expect(await reader.listRecords('task')).toMatchObject([{ title: 'Call Ana about the lease', dueDate }]);
});
