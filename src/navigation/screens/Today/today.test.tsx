import { render, screen, within } from '@testing-library/react-native';

import { createTestRuntime } from '../../../../test/createTestRuntime';
import { pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { App } from '../../../App';
import { putRecord } from '../../../domain/records/changes';

const records = [
  putRecord('task', 'tomorrow', { title: 'Buy stamps', dueDate: '2027-01-13' }),
  putRecord('note', 'note', { title: 'Guest wifi' }),
];

const findNeedsYou = async () => within(await screen.findByTestId('needs-you'));

test('moves to the new day at midnight while it stays open', async () => {
  const { services, clock } = await createTestRuntime({ records, now: '2027-01-12T23:59' });
  clock.advanceBy(59_900);
  await render(<App services={services} />);
  await screen.findByText('All clear');
  clock.advanceBy(100);
  expect(await screen.findByRole('button', { name: 'Buy stamps, Due today' })).toBeOnTheScreen();
});

test('moves to the new day on return to the foreground', async () => {
  const { clock, setLifecycle } = await renderApp({ records });
  await screen.findByText('Tuesday, January 12');
  clock.setLocalTime('2027-01-14T08:00');
  await setLifecycle('active');
  expect(await screen.findByText('Overdue since yesterday')).toBeOnTheScreen();
});

test('prints the date range of the week', async () => {
  await renderApp();
  await pressControl('tab', 'Week');
  expect(await screen.findByText('January 12–18')).toBeOnTheScreen();
});

test('returns a checked task to Needs you with Undo', async () => {
  await renderApp({
    records: [putRecord('task', 'today', { title: 'Pay the fine', dueDate: '2027-01-12' })],
  });
  await pressControl('checkbox', 'Pay the fine');
  await screen.findByText('All clear');
  await pressButton('Undo');
  expect(
    await (await findNeedsYou()).findByRole('checkbox', { name: 'Pay the fine', checked: false }),
  ).toBeOnTheScreen();
});

test('keeps the other cards working when one fails to load', async () => {
  const { database, setLifecycle } = await renderApp({ records });
  await screen.findByText('Guest wifi');
  const { getAllAsync } = database;
  database.getAllAsync = (sql, parameters) =>
    parameters[0] === 'note' ? Promise.reject(new Error('disk I/O error')) : getAllAsync(sql, parameters);
  await setLifecycle('active');
  await within(screen.getByTestId('card-notes')).findByText('Couldn’t load this');
  expect(within(screen.getByTestId('card-tasks')).getByText('Buy stamps')).toBeOnTheScreen();
});

test('leaves a corrupt record out of Needs you', async () => {
  const corruptTask = putRecord('task', 'corrupt', { title: 'Corrupt', dueDate: '2027-01-12' });
  const { database, services } = await createTestRuntime({ records: [...records, corruptTask] });
  await database.runAsync(`UPDATE record SET data = '{"tit' WHERE id = ?`, ['corrupt']);
  await render(<App services={services} />);
  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('offers the trash for a record that is missing', async () => {
  await renderApp({ path: 'record/task/unknown' });
  await pressButton('Open the trash');
  expect(await screen.findByText('The trash is empty')).toBeOnTheScreen();
});
