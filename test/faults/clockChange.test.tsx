import { screen } from '@testing-library/react-native';

import { putRecord } from '../../src/domain/records/changes';
import { pressButton, pressControl, fillField, renderApp } from '../renderApp';

const stamps = putRecord('task', 'stamps', { title: 'Buy stamps', dueDate: '2027-01-12' });

async function runInBackground({ setLifecycle }, changeDevice) {
  await setLifecycle('background');
  changeDevice();
  await setLifecycle('active');
}

test('shows yesterday’s task as overdue after midnight', async () => {
  const app = await renderApp({ records: [stamps] });
  await screen.findAllByText(/Due today/);
  await runInBackground(app, () => app.clock.setLocalTime('2027-01-13T00:01'));
  expect(await screen.findAllByText(/Overdue since yesterday/)).not.toHaveLength(0);
});

test('shows a task as due today again when the clock is set back', async () => {
  const app = await renderApp({ records: [stamps], now: '2027-01-13T10:00' });
  await screen.findAllByText(/Overdue since yesterday/);
  await runInBackground(app, () => app.clock.setLocalTime('2027-01-12T10:00'));
  expect(await screen.findAllByText(/Due today/)).not.toHaveLength(0);
});

test('moves to the next day in a time zone that has passed midnight', async () => {
  const app = await renderApp({ records: [stamps], now: '2027-01-12T18:00' });
  await screen.findAllByText(/Due today/);
  await runInBackground(app, () => setTimeZone('Asia/Tokyo'));
  expect(await screen.findAllByText(/Overdue since yesterday/)).not.toHaveLength(0);
});

test('logs a routine on the local date of the new time zone', async () => {
  const records = [putRecord('routine', 'stretch', { title: 'Stretch' })];
  const app = await renderApp({ records, path: 'area/routines', now: '2027-01-12T18:00' });
  await runInBackground(app, () => setTimeZone('Asia/Tokyo'));
  await pressControl('checkbox', /Stretch/);
  await screen.findByRole('button', { name: 'Undo' });
  expect(await app.reader.listDates('routineLog')).toEqual(['2027-01-13']);
});

test('dates "tomorrow" from the day on which a capture is saved', async () => {
  const app = await renderApp({ path: 'capture', now: '2027-01-12T23:59' });
  await fillField('What’s on your mind?', 'Buy stamps tomorrow');
  await runInBackground(app, () => app.clock.setLocalTime('2027-01-13T08:00'));
  await pressButton('Save');
  await screen.findByText(/^Task saved/);
  expect(await app.reader.listRecords('task')).toMatchObject([{ dueDate: '2027-01-14' }]);
});
