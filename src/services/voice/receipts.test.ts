import { createVoiceRuntime, fixtureActions } from '../../../test/voiceFixtures';
import { deleteRecord, putRecord, restoreRecord } from '../../domain/records/changes';
import { saveWatchCapture } from '../../domain/watch/watchCommand';
import { drainActionQueue, failedEntriesValue, retryFailedEntry } from './actionQueue';

const LISBON = { collection: 'trip', id: 'lisbon' };

async function createAppWithRetriableFailure() {
  const app = await createVoiceRuntime({ records: [deleteRecord(LISBON)] });
  await app.speakActions(fixtureActions.addPackingItem);
  await app.runtime.commitChanges([restoreRecord(LISBON)]);
  return { ...app, entry: app.runtime.deviceValues.get(failedEntriesValue)[0] };
}

test('an acknowledged action leaves no receipt to sync or export', async () => {
  const { speakActions, runtime } = await createVoiceRuntime();
  await speakActions(fixtureActions.createNote, fixtureActions.logFuel);
  const { records } = await runtime.repository.listChanges(null);
  expect(records.filter(({ collection }) => collection === 'voiceReceipt')).toEqual([]);
});

test('prunes a receipt that an earlier version stored', async () => {
  const { runtime, reader } = await createVoiceRuntime();
  const storedAt = '2026-06-01T10:00:00.000Z';
  const metadata = { createdAt: storedAt, updatedAt: storedAt, deletedAt: null };
  await runtime.repository.saveRecords([{ ...metadata, collection: 'voiceReceipt', id: 'old', data: {} }]);
  await runtime.commitChanges([putRecord('note', 'later', { title: 'Later' })]);
  await drainActionQueue(runtime);
  expect(await reader.countRecords('voiceReceipt')).toBe(0);
});

test('an edit made after pruning stays pending when an earlier upload is confirmed', async () => {
  const { runtime } = await createVoiceRuntime({ records: [putRecord('voiceReceipt', 'latest', {})] });
  const { syncStore } = runtime.repository;
  const batch = await syncStore.listPendingRecords(100);
  await drainActionQueue(runtime);
  await runtime.commitChanges([putRecord('note', 'later', { title: 'Later' })]);
  await syncStore.markBatchSent(batch);
  expect(await syncStore.countPendingRecords()).toBe(1);
});

test('a dictation that the watch resends after pruning is saved once', async () => {
  const { runtime, reader } = await createVoiceRuntime();
  const capture = { id: 'dictation', createdAt: '2027-01-11T18:30:00.000Z', text: 'Buy stamps' };
  await runtime.commitChanges((context) => saveWatchCapture(context, capture));
  await drainActionQueue(runtime);
  await runtime.commitChanges((context) => saveWatchCapture(context, capture));
  expect(await reader.countRecords('captureItem')).toBe(1);
});

test('two retries with a pruning between them apply the action once', async () => {
  const { runtime, reader, entry } = await createAppWithRetriableFailure();
  await retryFailedEntry(runtime, entry);
  await drainActionQueue(runtime);
  await retryFailedEntry(runtime, entry);
  expect(await reader.countRecords('tripItem')).toBe(1);
});

test('a retry whose success was not stored is not applied again after a pruning', async () => {
  const { runtime, services, reader, entry } = await createAppWithRetriableFailure();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(retryFailedEntry(runtime, entry)).rejects.toThrow('disk full');
  await drainActionQueue(runtime);
  await retryFailedEntry(runtime, entry);
  expect(await reader.countRecords('tripItem')).toBe(1);
});
