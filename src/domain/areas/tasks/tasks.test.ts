import { createTestRuntime } from '../../../../test/createTestRuntime';
import { applyCompletion } from '../../../services/applyCompletion';
import { getHorizonRange } from '../../dates/horizon';
import { toDate } from '../../dates/localDate';
import { putRecord } from '../../records/changes';
import { getTaskCompletion, rescheduleTask, saveTask } from './commands';
import { listOpenTasks, tasksQueries } from './queries';

async function createAppWithTask(fields, options = {}) {
  const app = await createTestRuntime({
    records: [putRecord('task', 'task', { title: 'Task', ...fields })],
    ...options,
  });
  const getTask = () => app.reader.getRecord('task', 'task');
  return {
    ...app,
    getTask,
    checkOff: async () => applyCompletion(app.runtime, getTaskCompletion(await getTask())),
    listItems: (horizon) =>
      tasksQueries.listAgendaItems(app.runtime.createContext(), getHorizonRange(horizon, app.context.today)),
  };
}

test('returns a monthly task from day 30 to day 30 after February', async () => {
  const app = await createAppWithTask({ dueDate: '2027-01-30', repeat: 'monthly' });
  await app.checkOff();
  const firstDueDate = (await app.getTask()).dueDate;
  await app.checkOff();
  expect([firstDueDate, (await app.getTask()).dueDate]).toEqual(['2027-02-28', '2027-03-30']);
});

test('moves an overdue daily task to tomorrow', async () => {
  const app = await createAppWithTask({ dueDate: '2027-01-09', repeat: 'daily' });
  await app.checkOff();
  expect((await app.getTask()).dueDate).toBe('2027-01-13');
});

test('leaves one task on its original date when a weekly completion is undone', async () => {
  const app = await createAppWithTask({ dueDate: '2027-01-12', repeat: 'weekly' });
  const undo = await app.checkOff();
  await undo();
  expect((await app.reader.listRecords('task')).map(({ dueDate }) => dueDate)).toEqual(['2027-01-12']);
});

test('advances a repeating task once when the same completion is applied twice', async () => {
  const app = await createAppWithTask({ dueDate: '2027-01-12', repeat: 'weekly' });
  const completion = getTaskCompletion(await app.getTask());
  await Promise.all([applyCompletion(app.runtime, completion), applyCompletion(app.runtime, completion)]);
  expect((await app.getTask()).dueDate).toBe('2027-01-19');
});

test('keeps the weekday of a weekly task after one occurrence is moved', async () => {
  const app = await createAppWithTask({ dueDate: '2027-01-12', repeat: 'weekly' });
  await app.runtime.commitChanges(rescheduleTask(await app.getTask(), '2027-01-13'));
  await app.checkOff();
  expect((await app.getTask()).dueDate).toBe('2027-01-19');
});

test('repeats from the new date after the due date is edited', async () => {
  const app = await createAppWithTask({
    dueDate: '2027-01-19',
    repeat: 'weekly',
    repeatAnchorDate: '2027-01-12',
  });
  const fields = { ...(await app.getTask()), dueDate: '2027-01-21' };
  await app.runtime.commitChanges((context) => saveTask(context, 'task', fields));
  await app.checkOff();
  expect((await app.getTask()).dueDate).toBe('2027-01-28');
});

test('keeps a daily 08:00 task at 08:00 after the device moves to Madrid', async () => {
  const app = await createAppWithTask({ dueDate: '2027-01-13', dueTime: '08:00', repeat: 'daily' });
  setTimeZone('Europe/Madrid');
  const [item] = await app.listItems('week');
  expect(toDate(item.date, item.time).toISOString()).toBe('2027-01-13T07:00:00.000Z');
});

test.each([
  ['2027-01-11', 'Overdue since yesterday'],
  ['2027-01-12', 'Due today'],
  ['2027-01-13', undefined],
])('gives a task due %s the attention reason %s', async (dueDate, expectedReason) => {
  const app = await createAppWithTask({ dueDate });
  expect((await app.listItems('week')).map((item) => item.attentionReason)).toEqual([expectedReason]);
});

test('offers a check-off on the current repetition only', async () => {
  const app = await createAppWithTask({ dueDate: '2027-01-13', repeat: 'weekly' });
  const items = await app.listItems('month');
  expect(items.map((item) => item.completion !== undefined)).toEqual([true, false, false, false, false]);
});

test('pages through dated tasks and then undated ones', async () => {
  const records = [null, '2027-03-01', null, '2027-01-01', '2027-02-01'].map((dueDate, index) =>
    putRecord('task', `task${index}`, { title: 'Task', dueDate }),
  );
  const { context } = await createTestRuntime({ records });
  const pages = await Promise.all([0, 2, 4].map((offset) => listOpenTasks(context, { limit: 2, offset })));
  expect(pages.flat().map(({ id }) => id)).toEqual(['task3', 'task4', 'task1', 'task0', 'task2']);
});
