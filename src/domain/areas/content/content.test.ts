import { createTestRuntime } from '../../../../test/createTestRuntime';
import { getHorizonRange } from '../../dates/horizon';
import { putRecord } from '../../records/changes';
import { saveContentItem, setContentStatus } from './commands';
import { contentQueries, countContentByStatus } from './queries';

const records = [
  putRecord('contentItem', 'next', { title: 'Next', status: 'scheduled', publishDate: '2027-01-15' }),
  putRecord('contentItem', 'late', { title: 'Late', status: 'scheduled', publishDate: '2027-01-10' }),
  putRecord('contentItem', 'idea', { title: 'Idea' }),
  putRecord('contentItem', 'out', { title: 'Out', status: 'published', publishDate: '2027-01-12' }),
];

test.each([
  ['next', '2027-01-12'],
  ['late', '2027-01-10'],
  ['idea', '2027-01-12'],
])('publishing the item "%s" dates it %s', async (id, expected) => {
  const { runtime, reader } = await createTestRuntime({ records });
  await runtime.commitChanges((context) => setContentStatus(context, id, 'published'));
  expect((await reader.getRecord('contentItem', id)).publishDate).toBe(expected);
});

test('rejects a published item dated after today', async () => {
  const { context } = await createTestRuntime();
  const fields = { title: 'Early', status: 'published', publishDate: '2027-01-13' };
  expect(() => saveContentItem(context, 'early', fields)).toThrow('must not be after today');
});

test('lists only unpublished items in the horizon', async () => {
  const { context } = await createTestRuntime({ records });
  expect(await contentQueries.listAgendaItems(context, getHorizonRange('week', context.today))).toMatchObject(
    [{ title: 'Next', date: '2027-01-15' }],
  );
});

test('counts the items in each status', async () => {
  const { context } = await createTestRuntime({ records });
  expect((await countContentByStatus(context)).map(({ count }) => count)).toEqual([1, 0, 2, 1]);
});
