import { createTestRuntime } from '../../../../test/createTestRuntime';
import { getHorizonRange } from '../../dates/horizon';
import { putRecord } from '../../records/changes';
import { describeProjectDueDate, projectsQueries } from './queries';

test('lists only the open projects that are due in the range', async () => {
  const { context } = await createTestRuntime({
    records: [
      putRecord('project', 'soon', { title: 'Soon', dueDate: '2027-01-18' }),
      putRecord('project', 'later', { title: 'Later', dueDate: '2027-01-19' }),
      putRecord('project', 'done', { title: 'Done', dueDate: '2027-01-14', status: 'done' }),
      putRecord('project', 'undated', { title: 'Undated' }),
    ],
  });
  expect(
    await projectsQueries.listAgendaItems(context, getHorizonRange('week', context.today)),
  ).toMatchObject([{ title: 'Soon', date: '2027-01-18' }]);
});

test.each([
  ['active', '2027-01-11', { label: 'Overdue since yesterday', isOverdue: true }],
  ['active', '2027-01-12', { label: 'Due today', isOverdue: false }],
  ['done', '2027-01-11', null],
])('describes a project with status %s due on %s as %j', async (status, dueDate, expected) => {
  const { context } = await createTestRuntime();
  expect(describeProjectDueDate(context, { status, dueDate })).toEqual(expected);
});
