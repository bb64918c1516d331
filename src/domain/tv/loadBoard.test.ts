import { createTestRuntime } from '../../../test/createTestRuntime';
import { putRecord } from '../records/changes';
import { loadBoard } from './loadBoard';

async function loadBoardWith(...records) {
  const { context } = await createTestRuntime({ records });
  return loadBoard(context);
}

const listTitles = (rows) => rows.map(({ title }) => title);

test('reads no health, money, journal or note collection', async () => {
  const { context } = await createTestRuntime({ scenario: 'sample' });
  const readCollections = new Set();
  const reader = new Proxy(context.reader, {
    get:
      (target, method) =>
      (collection, ...parameters) => {
        readCollections.add(collection);
        return target[method](collection, ...parameters);
      },
  });

  await loadBoard({ ...context, reader, sources: undefined, search: undefined });

  expect([...readCollections].sort()).toEqual([
    'countdown',
    'delivery',
    'person',
    'routine',
    'routineLog',
    'task',
    'trip',
    'tripItem',
  ]);
});

test('leaves out the notes of a task and of a delivery', async () => {
  const board = await loadBoardWith(
    putRecord('task', 'task', { title: 'Call the bank', notes: 'private', dueDate: '2027-01-12' }),
    putRecord('delivery', 'delivery', { label: 'Shoes', notes: 'private', expectedDate: '2027-01-12' }),
  );
  expect(listTitles(board.today)).toEqual(['Call the bank', 'Shoes']);
  expect(JSON.stringify(board)).not.toContain('private');
});

test("lists an overdue task before today's", async () => {
  const { today } = await loadBoardWith(
    putRecord('task', 'current', { title: 'Water the plants', dueDate: '2027-01-12' }),
    putRecord('task', 'overdue', { title: 'Return the drill', dueDate: '2027-01-11' }),
  );
  expect(today).toMatchObject([
    { title: 'Return the drill', subtitle: 'Overdue since yesterday' },
    { title: 'Water the plants', subtitle: 'Due today' },
  ]);
});

test('spans seven days from today, empty ones included', async () => {
  const { week } = await loadBoardWith(
    putRecord('task', 'last', { title: 'Day seven', dueDate: '2027-01-18' }),
    putRecord('task', 'outside', { title: 'Day eight', dueDate: '2027-01-19' }),
  );
  expect(week.map(({ rows }) => listTitles(rows))).toEqual([[], [], [], [], [], [], ['Day seven']]);
});

test('lists birthdays nearest first', async () => {
  const { birthdays } = await loadBoardWith(
    putRecord('person', 'ana', { name: 'Ana', birthday: { month: 1, day: 11, year: 1990 } }),
    putRecord('person', 'leo', { name: 'Leo', birthday: { month: 1, day: 15, year: 2020 } }),
  );
  expect(birthdays).toMatchObject([
    { title: 'Leo turns 7', detail: 'in 3 days' },
    { title: 'Ana turns 38', detail: 'in 364 days' },
  ]);
});

test('leaves out a countdown that has passed', async () => {
  const { countdowns } = await loadBoardWith(
    putRecord('countdown', 'past', { title: 'Moved in', targetDate: '2027-01-11' }),
    putRecord('countdown', 'future', { title: 'Concert', targetDate: '2027-01-22' }),
  );
  expect(countdowns).toMatchObject([{ title: 'Concert', detail: 'in 10 days' }]);
});
