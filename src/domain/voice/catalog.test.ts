import { createVoiceRuntime } from '../../../test/voiceFixtures';
import { putRecord } from '../records/changes';
import { buildEntities } from './catalog';
import { exposeRecord } from './exposure';
import { summarizeCatalog } from './summarizeCatalog';

async function buildEntity(type, fields) {
  const { context, reader } = await createVoiceRuntime({ records: [putRecord(type, 'subject', fields)] });
  const policy = { includeHealthInVoice: true, enabledAreas: context.settings.enabledAreas };
  const [entity] = await buildEntities(context, policy, type, await reader.getRecords(['subject']));
  return entity;
}

test.each([
  ['task', { title: 'Done', doneAt: '2027-01-10T10:00:00.000Z' }, '2027-01-10'],
  ['delivery', { label: 'Lamp', arrivedOn: '2027-01-05' }, '2027-01-05'],
  ['project', { title: 'Shed', status: 'done' }, '2027-01-12'],
  ['trip', { name: 'Rome', startDate: '2025-03-01', endDate: '2025-05-01' }, '2025-06-01'],
  ['countdown', { title: 'Party', targetDate: '2025-05-01' }, '2025-06-01'],
  ['appointment', { name: 'Dentist', date: '2025-05-01' }, '2025-05-02'],
])('a finished %s stays in the catalog, archived', async (type, fields, expectedDate) => {
  expect((await buildEntity(type, fields)).archivedOn).toBe(expectedDate);
});

test('a journal entry without a title is named by its type and date, and not by its text', async () => {
  const { title, subtitle } = await buildEntity('journalEntry', { date: '2027-01-05', body: 'Private' });
  expect([title, subtitle]).toEqual(['Journal entry', 'January 5']);
});

describe('the summary', () => {
  test('counts the records beyond its examples', async () => {
    const { context } = await createVoiceRuntime({ records: [putRecord('person', 'zoe', { name: 'Zoe' })] });
    expect(
      await summarizeCatalog(context, { includeHealthInVoice: false, enabledAreas: ['people'] }),
    ).toEqual([{ type: 'person', recordCount: 4, exampleTitles: ['Zoe', 'Lucía Gómez', 'Leo'] }]);
  });

  test('leaves out the health records of relatives', async () => {
    const { context } = await createVoiceRuntime();
    expect(await summarizeCatalog(context, { includeHealthInVoice: true, enabledAreas: ['health'] })).toEqual(
      [
        { type: 'medication', recordCount: 1, exampleTitles: ['Iron'] },
        { type: 'appointment', recordCount: 1, exampleTitles: ['Dentist'] },
      ],
    );
  });
});

test.each([
  ['iron', false, false],
  ['iron', true, true],
  ['dentist', false, false],
  ['dentist', true, true],
  ['inhaler', true, false],
  ['allergist', true, false],
  ['inhaler-dose', true, false],
  ['iron-dose', false, false],
])('record %s with includeHealthInVoice %s has exposure %s', async (id, includeHealthInVoice, isExposed) => {
  const dose = { date: '2027-01-12', time: '08:00' };
  const { reader } = await createVoiceRuntime({
    records: [
      putRecord('doseLog', 'inhaler-dose', { medicationId: 'inhaler', ...dose }),
      putRecord('doseLog', 'iron-dose', { medicationId: 'iron', ...dose }),
    ],
  });
  const [record] = await reader.getRecords([id]);
  expect(exposeRecord(record, { includeHealthInVoice, enabledAreas: ['health'] }) !== null).toBe(isExposed);
});
