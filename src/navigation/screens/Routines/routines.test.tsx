import { screen, waitFor } from '@testing-library/react-native';

import { deleteWithConfirmation } from '../../../../test/deleteWithConfirmation';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { putRoutineLog } from '../../../domain/areas/routines/commands';
import { putRecord } from '../../../domain/records/changes';

const records = [
  putRecord('routine', 'stretch', { title: 'Stretch' }),
  putRoutineLog('stretch', '2027-01-09'),
  putRoutineLog('stretch', '2027-01-11'),
];

test('creates a weekday routine', async () => {
  const { reader } = await renderApp({ path: 'form/routine' });
  await fillField('Title', 'Read');
  await pressControl('radio', 'Weekdays');
  await pressButton('Save');
  await waitUntilTextIsGone('New routine');
  expect(await reader.listRecords('routine')).toMatchObject([{ title: 'Read', schedule: 'weekdays' }]);
});

test('shows an edit on the detail screen', async () => {
  await renderApp({ records, path: 'record/routine/stretch' });
  await pressButton('Edit');
  await fillField('Title', 'Yoga');
  await pressButton('Save');
  expect(await screen.findByText('Yoga')).toBeOnTheScreen();
});

test('restores a deleted routine and its logs with Undo', async () => {
  await renderApp({ records, path: 'area/routines' });
  await pressButton(/^Stretch/);
  await deleteWithConfirmation('Delete routine', 'The 2 days that you logged go with it.');
  await screen.findByText(/^Add something you want to do/);
  await pressButton('Undo');
  expect(await screen.findByText('1 day in a row')).toBeOnTheScreen();
});

test('extends the streak when the routine is checked in the list', async () => {
  await renderApp({ records, path: 'area/routines' });
  await pressControl('checkbox', 'Stretch');
  expect(await screen.findByText('2 days in a row')).toBeOnTheScreen();
});

test('joins two streaks when the day between them is corrected', async () => {
  await renderApp({ records, path: 'record/routine/stretch' });
  await pressControl('checkbox', 'Sunday, January 10');
  expect(await screen.findAllByText('3 days')).toHaveLength(2);
});

test('removes a log when its day is unchecked', async () => {
  const { reader } = await renderApp({ records, path: 'record/routine/stretch' });
  await pressControl('checkbox', 'Monday, January 11');
  await screen.findByText('0 days');
  expect(await reader.listDates('routineLog')).toEqual(['2027-01-09']);
});

test('checks a routine on its Today card', async () => {
  await renderApp({ records });
  await pressControl('checkbox', 'Stretch');
  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Stretch' })).toBeChecked());
});
