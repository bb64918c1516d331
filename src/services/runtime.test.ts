import { createTestRuntime } from '../../test/createTestRuntime';
import { deleteRecord, patchRecord, putRecord } from '../domain/records/changes';
import { deleteWithChildren, listTrash, restoreWithChildren } from '../domain/records/deletion';

const NOTE = { collection: 'note', id: 'note' };
const FIRST_PAGE = { limit: 50, offset: 0 };
const putNote = (fields) => putRecord('note', 'note', fields);

async function getStoredNote({ runtime }) {
  return (await runtime.repository.getStoredRecords(['note'])).get('note');
}

test('writes nothing when one change of a commit is invalid', async () => {
  const { runtime, reader } = await createTestRuntime();
  await runtime
    .commitChanges([putNote({ title: 'Valid' }), putRecord('note', 'other', { title: '' })])
    .catch(() => undefined);
  expect(await reader.countRecords('note')).toBe(0);
});

test('stamps an edit after the previous one when the clock has gone back', async () => {
  const app = await createTestRuntime({ records: [putNote({ title: 'First' })] });
  app.clock.advanceBy(-3_600_000);
  await app.runtime.commitChanges([patchRecord('note', 'note', { title: 'Second' })]);
  expect((await getStoredNote(app)).updatedAt).toBe('2027-01-12T15:00:00.001Z');
});

test.each([
  ['put', putNote({ title: 'Edited' })],
  ['patch', patchRecord('note', 'note', { title: 'Edited' })],
])('retains a field from a newer version through a %s', async (_, change) => {
  const app = await createTestRuntime({ records: [putNote({ title: 'First' })] });
  const stored = await getStoredNote(app);
  await app.runtime.repository.saveRecords([{ ...stored, data: { ...stored.data, color: 'red' } }]);
  await app.runtime.commitChanges([change]);
  expect((await getStoredNote(app)).data).toMatchObject({ title: 'Edited', color: 'red' });
});

test.each([
  ['put', putNote({ title: 'Edited', body: 'New' })],
  ['patch', patchRecord('note', 'note', { title: 'Edited' })],
  ['delete', deleteRecord(NOTE)],
])('undoes a %s with the inverse changes', async (_, change) => {
  const { runtime, reader } = await createTestRuntime({ records: [putNote({ title: 'First' })] });
  await runtime.commitChanges(await runtime.commitChanges([change]));
  expect(await reader.getRecord('note', 'note')).toMatchObject({ title: 'First', body: '' });
});

test('does not revive a deleted record with a patch', async () => {
  const { runtime, reader } = await createTestRuntime({
    records: [putNote({ title: 'First' }), deleteRecord(NOTE)],
  });
  await runtime.commitChanges([patchRecord('note', 'note', { title: 'Edited' })]);
  expect(await reader.getRecord('note', 'note')).toBeNull();
});

test('runs concurrent commands one after the other', async () => {
  const { runtime, reader } = await createTestRuntime({ records: [putNote({ title: 'Log' })] });
  const appendMark = async (context) => [
    patchRecord('note', 'note', { body: `${(await context.reader.getRecord('note', 'note')).body}x` }),
  ];
  await Promise.all([runtime.commitChanges(appendMark), runtime.commitChanges(appendMark)]);
  expect((await reader.getRecord('note', 'note')).body).toBe('xx');
});

test('stores quotes, SQL and emoji as text', async () => {
  const title = `'); DROP TABLE record; -- "${'🎉'.repeat(900)}"`;
  const { reader } = await createTestRuntime({ records: [putNote({ title })] });
  expect((await reader.getRecord('note', 'note')).title).toBe(title);
});

test('leaves a child in the trash that was deleted before its parent', async () => {
  const project = { collection: 'project', id: 'project' };
  const { runtime, reader, clock } = await createTestRuntime({
    records: [
      putRecord('project', 'project', { title: 'Kitchen' }),
      putRecord('task', 'kept', { title: 'Kept', projectId: 'project' }),
      putRecord('task', 'earlier', { title: 'Earlier', projectId: 'project' }),
      deleteRecord({ collection: 'task', id: 'earlier' }),
    ],
  });
  clock.advanceBy(1000);
  await runtime.commitChanges((context) => deleteWithChildren(context, project));
  await runtime.commitChanges(async (context) =>
    restoreWithChildren(context, (await listTrash(context, FIRST_PAGE))[0]),
  );
  expect((await reader.listRecords('task')).map(({ id }) => id)).toEqual(['kept']);
});

test.each([
  ['2027-02-11T09:59', 1],
  ['2027-02-11T10:01', 0],
])('at %s lists %i record deleted on 12 January at 10:00', async (now, expectedCount) => {
  const { runtime, clock } = await createTestRuntime({
    records: [putNote({ title: 'Old' }), deleteRecord(NOTE)],
  });
  clock.setLocalTime(now);
  expect(await listTrash(runtime.createContext(), FIRST_PAGE)).toHaveLength(expectedCount);
});
