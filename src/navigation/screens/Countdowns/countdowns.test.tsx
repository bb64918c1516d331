import { screen } from '@testing-library/react-native';

import {
  fillField,
  pickDateTime,
  pressButton,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const records = [putRecord('countdown', 'race', { title: 'Race', targetDate: '2027-02-20' })];

test('creates a countdown', async () => {
  const { reader } = await renderApp({ path: 'form/countdown' });
  await fillField('Title', 'Concert');
  await pickDateTime('Date', '2027-03-05');
  await pressButton('Save');
  await waitUntilTextIsGone('New countdown');
  expect(await reader.listRecords('countdown')).toMatchObject([
    { title: 'Concert', targetDate: '2027-03-05' },
  ]);
});

test('shows an error under a missing date', async () => {
  await renderApp({ path: 'form/countdown?title=Concert&targetDate=soon' });
  await pressButton('Save');
  expect(await screen.findByText('Fill this in to save.')).toBeOnTheScreen();
});

test('counts up after the date is edited to the past', async () => {
  await renderApp({ records, path: 'record/countdown/race' });
  await pressButton('Edit');
  await pickDateTime('Date', '2027-01-02');
  await pressButton('Save');
  expect(await screen.findByText('days ago')).toBeOnTheScreen();
});

test('restores a deleted countdown with Undo', async () => {
  await renderApp({ records, path: 'area/countdowns' });
  await pressButton('Race, in 39 days');
  await pressButton('Delete countdown');
  await screen.findByText(/^Add a day that you look forward to/);
  await pressButton('Undo');
  expect(await screen.findByText('39')).toBeOnTheScreen();
});
