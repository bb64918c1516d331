import { createVoiceRuntime, fixtureActions } from '../../../test/voiceFixtures';
import { deleteRecord, patchRecord } from '../../domain/records/changes';
import { deleteAllData } from '../backup/deleteAllData';
import { updateLockSettings } from '../lock/lockSettings';
import { startVoice, updateVoice } from './startVoice';

const RENAME_NOTE = patchRecord('note', 'wifi', { title: 'Lodge wifi' });
const NOTE_URL = 'mirador://record/note/wifi';

let stopVoice;

/** Runs everything that is pending except the debounce. */
const flushPendingWork = () => jest.advanceTimersByTimeAsync(1);
const flushDebounce = () => jest.advanceTimersByTimeAsync(1000);

async function startApp({ beforeStart, ...options } = {}) {
  const app = await createVoiceRuntime(options);
  await beforeStart?.(app);
  jest.useFakeTimers();
  stopVoice = startVoice(app.runtime);
  await flushDebounce();
  return app;
}

afterEach(() => {
  stopVoice?.();
  jest.useRealTimers();
});

test('applies the queue at launch', async () => {
  const { reader } = await startApp({
    beforeStart: ({ voice }) => voice.enqueueAction(fixtureActions.addPackingItem),
  });
  expect(await reader.countRecords('tripItem')).toBe(1);
});

test('applies the queue on foreground', async () => {
  const { reader, voice, services } = await startApp();
  voice.queue.push({ id: 'addPackingItem', json: JSON.stringify(fixtureActions.addPackingItem) });
  services.lifecycle.emit('active');
  await flushPendingWork();
  expect(await reader.countRecords('tripItem')).toBe(1);
});

test('applies and publishes without a debounce when an intent signals', async () => {
  const { voice } = await startApp();
  voice.enqueueAction(fixtureActions.updateMileage);
  await flushPendingWork();
  expect(voice.listEntities().find(({ id }) => id === 'civic').mileage).toBe(50_400);
});

test('publishes nothing as part of a commit', async () => {
  const { runtime, voice } = await startApp();
  await runtime.commitChanges([RENAME_NOTE]);
  await flushPendingWork();
  expect(voice.searchIndex.get(NOTE_URL).title).toBe('Cabin wifi');
});

test('indexes only the changed record after the debounce', async () => {
  const { runtime, voice } = await startApp();
  const indexEntities = jest.spyOn(voice, 'indexEntities');
  await runtime.commitChanges([RENAME_NOTE]);
  await flushDebounce();
  expect(indexEntities.mock.calls).toEqual([['note.0', [expect.objectContaining({ title: 'Lodge wifi' })]]]);
});

test('removes a deleted record from Spotlight', async () => {
  const { runtime, voice } = await startApp();
  await runtime.commitChanges([deleteRecord({ collection: 'note', id: 'wifi' })]);
  await flushDebounce();
  expect(voice.searchIndex.has(NOTE_URL)).toBe(false);
});

test('removes Spotlight items that an earlier version left behind', async () => {
  const { voice } = await startApp({
    beforeStart: ({ voice }) => voice.searchIndex.set('stale', { domain: 'note' }),
  });
  expect(voice.searchIndex.has('stale')).toBe(false);
});

test('purges health records without the debounce when they are switched off', async () => {
  const { services, voice } = await startApp({
    beforeStart: ({ services }) => updateLockSettings(services.lock, { includeHealthInVoice: true }),
  });
  const listMedications = () =>
    [...voice.listEntities(), ...voice.searchIndex.values()].filter(({ type }) => type === 'medication');
  expect(listMedications()).toHaveLength(2);

  await updateLockSettings(services.lock, { includeHealthInVoice: false });
  await flushPendingWork();

  expect(listMedications()).toEqual([]);
});

test('Delete all clears the catalog, the queue, Spotlight and the activity', async () => {
  const { runtime, voice } = await startApp();
  voice.queue.push({ id: 'createNote', json: JSON.stringify(fixtureActions.createNote) });
  await voice.setActivity(voice.listEntities()[0]);

  await deleteAllData(runtime, 'device');
  await flushPendingWork();

  expect([voice.listEntities(), voice.queue, voice.searchIndex.size, voice.activity]).toEqual([
    [],
    [],
    0,
    null,
  ]);
});

test('publishes nothing on an unsupported device', async () => {
  const { runtime, voice } = await startApp({ beforeStart: ({ voice }) => (voice.isSupported = false) });
  await updateVoice(runtime);
  expect(voice.catalogSettings).toBeNull();
});
