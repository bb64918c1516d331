import catalogFixture from '../../../modules/mirador-voice/ios/Core/Fixtures/catalog.json';
import { createVoiceRuntime } from '../../../test/voiceFixtures';
import { putRecord } from '../records/changes';
import { buildVoiceCatalog } from './catalog';
import { exposeRecord } from './exposure';

const WITH_HEALTH = { lockEnabled: false, includeHealthInVoice: true };

test('builds the catalog that the Swift tests read', async () => {
  const { context } = await createVoiceRuntime();
  expect(await buildVoiceCatalog(context, WITH_HEALTH)).toEqual(catalogFixture);
});

test('requires an unlocked device while app lock is on', async () => {
  const { context } = await createVoiceRuntime();
  const catalog = await buildVoiceCatalog(context, { ...WITH_HEALTH, lockEnabled: true });
  expect(catalog.requiresUnlock).toBe(true);
});

test('leaves out a completed task', async () => {
  const { context } = await createVoiceRuntime({
    records: [putRecord('task', 'done', { title: 'Done', doneAt: '2027-01-10T10:00:00.000Z' })],
  });
  const { entities } = await buildVoiceCatalog(context, WITH_HEALTH);
  expect(entities.filter(({ type }) => type === 'task').map(({ id }) => id)).toEqual(['rent']);
});

test('leaves out the areas that are switched off', async () => {
  const { context } = await createVoiceRuntime();
  const settings = { ...context.settings, enabledAreas: ['garage'] };
  const { entities } = await buildVoiceCatalog({ ...context, settings }, WITH_HEALTH);
  expect(entities.map(({ id }) => id)).toEqual(['civic']);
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
