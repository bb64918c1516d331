import { createTestRuntime } from '../../../test/createTestRuntime';
import {
  buildCard,
  buildFuellyFile,
  buildSalesFile,
  buildTodoistFile,
  createFileSource,
  importFile,
  previewFile,
} from '../../../test/importFixtures';
import { patchRecord, putRecord } from '../../domain/records/changes';
import { commitImport, previewImport, readPickedFile } from './importData';

const FILES = {
  person: buildCard('FN:Noor'),
  task: buildTodoistFile('Sweep,in 3 days'),
  salesDay: buildSalesFile(['1', 2, '.5', 'USD']),
  fuelLog: buildFuellyFile('2026-03-14,8120,6.25,1.6'),
};

function buildGuestCards(count) {
  return Array.from({ length: count }, (_, index) => buildCard(`FN:Guest ${index}`)).join('');
}

test('the same 400 contacts imported twice are 400 people', async () => {
  const { runtime, reader } = await createTestRuntime();
  const file = buildGuestCards(400);
  await importFile(runtime, file);
  await importFile(runtime, file);
  expect(await reader.countRecords('person')).toBe(400);
});

test.each([
  ['person', { name: 'Noor Haddad' }],
  ['task', { title: 'Sweep the yard' }],
  ['salesDay', { units: 9 }],
  ['fuelLog', { odometer: 8125 }],
])('a later import neither repeats nor overwrites an edited %s', async (collection, edit) => {
  const { runtime, reader, clock } = await createTestRuntime();
  await importFile(runtime, FILES[collection]);
  const [{ id }] = await reader.listRecords(collection);
  await runtime.commitChanges([patchRecord(collection, id, edit)]);
  clock.setLocalTime('2027-02-01T10:00');
  await importFile(runtime, FILES[collection]);
  expect(await reader.listRecords(collection)).toMatchObject([edit]);
});

test('a renamed vehicle still receives its fill-ups', async () => {
  const { runtime, reader } = await createTestRuntime();
  await importFile(runtime, FILES.fuelLog);
  const [{ id }] = await reader.listRecords('vehicle');
  await runtime.commitChanges([patchRecord('vehicle', id, { name: 'Scooter' })]);
  await importFile(runtime, buildFuellyFile('2026-04-14,8300,6,1.6'));
  expect(await reader.countRecords('fuelLog', { parentId: id })).toBe(2);
});

test('a person whom the user typed in is not duplicated', async () => {
  const records = [putRecord('person', 'ines', { name: 'ines munoz' })];
  expect(await previewFile(buildCard('FN:Inés Muñoz', 'BDAY:--0314'), { records })).toEqual({
    records: [],
    skipped: [[1, 'duplicate']],
  });
});

test('a saved person is recognized after a page of people that holds an unreadable record', async () => {
  const records = [putRecord('person', 'zoe', { name: 'Zoe' })];
  const { runtime, database } = await createTestRuntime({ records });
  await importFile(runtime, buildGuestCards(500));
  await database.execAsync(`UPDATE record SET data = '{}' WHERE data ->> 'name' = 'Guest 0'`);
  expect((await importFile(runtime, buildCard('FN:Zoe'))).plan.newRecords).toEqual([]);
});

test('a namesake with another birthday is a new person', async () => {
  const records = [putRecord('person', 'noor', { name: 'Noor', birthday: { month: 1, day: 1 } })];
  expect((await previewFile(buildCard('FN:Noor', 'BDAY:--0314'), { records })).records).toHaveLength(1);
});

test('a person added after the preview is not duplicated', async () => {
  const { runtime, reader } = await createTestRuntime();
  const { batch } = await previewImport(runtime, createFileSource(FILES.person));
  await runtime.commitChanges([putRecord('person', 'noor', { name: 'Noor' })]);
  await commitImport(runtime, batch);
  expect(await reader.countRecords('person')).toBe(1);
});

test('an undone import can be repeated', async () => {
  const { runtime, reader } = await createTestRuntime();
  await runtime.commitChanges((await importFile(runtime, FILES.fuelLog)).inverseChanges);
  await importFile(runtime, FILES.fuelLog);
  expect([await reader.countRecords('vehicle'), await reader.countRecords('fuelLog')]).toEqual([1, 1]);
});

describe('an import of 2,000 people', () => {
  async function prepareImport() {
    const app = await createTestRuntime();
    const { batch } = await previewImport(app.runtime, createFileSource(buildGuestCards(2000)));
    return { ...app, batch };
  }

  test('reports progress up to 1 in steps of at most 0.1', async () => {
    const { runtime, batch } = await prepareImport();
    const values = [0];
    await commitImport(runtime, batch, (progress) => values.push(progress));
    const steps = [...values.slice(1), 1].map((value, index) => Math.abs(value - values[index]));
    expect(Math.max(...steps)).toBeLessThanOrEqual(0.1);
  });

  test.each([0.1, 0.3, 0.7, 1])('writes nothing when it is cancelled at progress %d', async (cancelAt) => {
    const { runtime, batch } = await prepareImport();
    await commitImport(runtime, batch, (progress) => {
      if (progress >= cancelAt) throw new Error('Cancelled');
    }).catch(() => undefined);
    expect((await runtime.repository.listChanges(null)).records).toEqual([]);
  });
});

test('a file over 50 MB is refused before it is read', async () => {
  const readBytes = jest.fn();
  await expect(readPickedFile({ sizeBytes: 50_000_001, readBytes })).rejects.toMatchObject({
    refusal: 'tooLarge',
  });
  expect(readBytes).not.toHaveBeenCalled();
});
