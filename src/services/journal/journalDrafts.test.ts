import { createTestRuntime } from '../../../test/createTestRuntime';
import { putRecord } from '../../domain/records/changes';
import { loadDeviceValues } from '../deviceValues';
import {
  commitJournalDraft,
  getJournalDraft,
  recoverJournalDrafts,
  storeJournalDraft,
} from './journalDrafts';

const buildFields = (body) => ({ date: '2027-01-12', title: '', body });

async function createAppWithDraft(body) {
  const app = await createTestRuntime({
    records: [putRecord('journalEntry', 'entry', buildFields('Saved'))],
  });
  app.clock.advanceBy(1000);
  await storeJournalDraft(app.runtime, 'entry', buildFields(body));
  return {
    ...app,
    listBodies: async () => (await app.reader.listRecords('journalEntry')).map((entry) => entry.body),
    /** A new process has only what reached the key-value store. */
    async restartProcess() {
      await recoverJournalDrafts({
        ...app.runtime,
        deviceValues: await loadDeviceValues(app.services.keyValueStore),
      });
    },
  };
}

test('recovers the last keystroke of a killed process', async () => {
  const app = await createAppWithDraft('Saved, and more');
  await app.restartProcess();
  expect(await app.listBodies()).toEqual(['Saved, and more']);
});

test('keeps both versions when the entry changed after the draft', async () => {
  const app = await createAppWithDraft('Draft');
  app.clock.advanceBy(1000);
  await app.runtime.commitChanges([putRecord('journalEntry', 'entry', buildFields('From another device'))]);
  await app.restartProcess();
  expect(await app.listBodies()).toEqual(['From another device', 'Draft']);
});

test('writes no copy when the process was killed just after saving', async () => {
  const app = await createAppWithDraft('Draft');
  app.clock.advanceBy(1000);
  await app.runtime.commitChanges([putRecord('journalEntry', 'entry', buildFields('Draft'))]);
  await app.restartProcess();
  expect(await app.listBodies()).toEqual(['Draft']);
});

test('removes the draft once it is written', async () => {
  const { runtime } = await createAppWithDraft('Draft');
  await commitJournalDraft(runtime, 'entry');
  expect(getJournalDraft(runtime, 'entry')).toBeUndefined();
});

test('retains text that is typed during a write', async () => {
  const { runtime } = await createAppWithDraft('First');
  await Promise.all([
    commitJournalDraft(runtime, 'entry'),
    storeJournalDraft(runtime, 'entry', buildFields('Second')),
  ]);
  expect(getJournalDraft(runtime, 'entry').body).toBe('Second');
});

test('retains a draft that is too long to save', async () => {
  const { runtime } = await createAppWithDraft('a'.repeat(100_001));
  await expect(commitJournalDraft(runtime, 'entry')).rejects.toThrow('body is too long');
  expect(getJournalDraft(runtime, 'entry').body).toHaveLength(100_001);
});

test('moves an emptied entry to the trash with its last text', async () => {
  const { runtime, reader } = await createAppWithDraft(' ');
  await commitJournalDraft(runtime, 'entry');
  expect(await reader.listDeletedRecords('2027-01-01T00:00:00.000Z', { limit: 5, offset: 0 })).toMatchObject([
    { record: { body: 'Saved' } },
  ]);
});
