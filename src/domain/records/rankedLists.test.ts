import { createTestRuntime } from '../../../test/createTestRuntime';
import { putRecord } from './changes';
import { listRankedThenHistory } from './rankedLists';

const records = [
  { title: 'old', status: 'done', dueDate: '2026-01-01' },
  { title: 'planned', status: 'planned', dueDate: '2027-01-13' },
  { title: 'undated', status: 'active' },
  { title: 'recent', status: 'done', dueDate: '2026-12-01' },
  { title: 'dated', status: 'active', dueDate: '2027-03-01' },
].map((fields) => putRecord('project', fields.title, fields));

test.each([
  [0, ['dated', 'undated']],
  [2, ['planned', 'recent']],
  [4, ['old']],
])('the page at offset %d holds %j', async (offset, expected) => {
  const { reader } = await createTestRuntime({ records });
  const list = { collection: 'project', getRank: ({ status }) => (status === 'active' ? 0 : 1) };
  const page = await listRankedThenHistory(reader, list, { limit: 2, offset });
  expect(page.map(({ id }) => id)).toEqual(expected);
});
