import { createTestRuntime } from '../../test/createTestRuntime';
import { putRecord } from '../domain/records/changes';

const putPerson = (name) => putRecord('person', name, { name });
const listNames = async (reader) => (await reader.listRecords('person')).map(({ name }) => name);

test('reads a whole list from the database once', async () => {
  const { reader, database } = await createTestRuntime({ records: [putPerson('Ana')] });
  const getAllAsync = jest.spyOn(database, 'getAllAsync');
  await listNames(reader);
  await listNames(reader);
  expect(getAllAsync).toHaveBeenCalledTimes(1);
});

test('reads the list again after a write', async () => {
  const { reader, runtime } = await createTestRuntime({ records: [putPerson('Ana')] });
  await listNames(reader);
  await runtime.commitChanges([putPerson('Bea')]);
  expect(await listNames(reader)).toEqual(['Ana', 'Bea']);
});

test('is not reordered by a caller that sorts its result', async () => {
  const { reader } = await createTestRuntime({ records: [putPerson('Ana'), putPerson('Bea')] });
  (await reader.listRecords('person')).reverse();
  expect(await listNames(reader)).toEqual(['Ana', 'Bea']);
});

test('does not keep a failed read', async () => {
  const { reader, database } = await createTestRuntime({ records: [putPerson('Ana')] });
  jest.spyOn(database, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));
  await listNames(reader).catch(() => undefined);
  expect(await listNames(reader)).toEqual(['Ana']);
});
