import { createTestRuntime } from '../../../../test/createTestRuntime';
import { putRecord } from '../../records/changes';
import { setLibraryStatus } from './commands';
import { countFinishedByMonth } from './queries';

const records = ['2026-12-31', '2027-01-01', '2027-03-02', '2027-03-05'].map((finishedOn) =>
  putRecord('libraryItem', finishedOn, { title: 'Book', status: 'finished', finishedOn }),
);

test('counts the items finished in each month of this year', async () => {
  const { context } = await createTestRuntime({ records, now: '2027-03-10T10:00' });
  expect((await countFinishedByMonth(context)).map(({ count }) => count)).toEqual([
    1, 0, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0,
  ]);
});

test('clears the finish date of an item that is started again', async () => {
  const { runtime, reader } = await createTestRuntime({ records });
  await runtime.commitChanges((context) => setLibraryStatus(context, '2027-01-01', 'inProgress'));
  expect((await reader.getRecord('libraryItem', '2027-01-01')).finishedOn).toBeNull();
});
