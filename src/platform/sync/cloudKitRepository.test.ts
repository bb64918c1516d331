import { createFakeCloudKitModule, replyWithError } from '../../../test/fakeCloudKitModule';
import { buildNoteVersion, listAllChanges } from '../../../test/syncDevices';
import { createCloudKitRepository } from './cloudKitRepository';

test('splits a batch that CloudKit refuses as too large', async () => {
  const repository = createCloudKitRepository(createFakeCloudKitModule({ maxBatchSize: 2 }));
  await repository.saveRecords(['a', 'b', 'c', 'd', 'e'].map((id) => buildNoteVersion(id, 'Note')));
  expect((await listAllChanges(repository)).records).toHaveLength(5);
});

test('keeps a later version that another device saves between the fetch and the save', async () => {
  const cloudKit = createFakeCloudKitModule();
  const otherDevice = createCloudKitRepository(cloudKit);
  const repository = createCloudKitRepository({
    ...cloudKit,
    async saveEntries(entries) {
      await otherDevice.saveRecords([buildNoteVersion('a', 'Later', '2027-01-12T11:00:00.000Z')]);
      return cloudKit.saveEntries(entries);
    },
  });
  await repository.saveRecords([buildNoteVersion('a', 'Earlier', '2027-01-12T10:00:00.000Z')]);
  expect((await listAllChanges(repository)).records).toMatchObject([{ data: { title: 'Later' } }]);
});

test.each([
  [replyWithError('throttled', 30), { failure: 'throttled', retryAfterMs: 30_000 }],
  [replyWithError('quota'), { failure: 'quota' }],
  [replyWithError('conflict'), { failure: 'throttled' }],
  [replyWithError('batchTooLarge'), { failure: 'unknown' }],
])('rejects when every save replies %j', async (reply, expectedError) => {
  const repository = createCloudKitRepository({
    ...createFakeCloudKitModule(),
    saveEntries: async () => reply,
  });
  await expect(repository.saveRecords([buildNoteVersion('a', 'Note')])).rejects.toMatchObject(expectedError);
});

test('treats a deleted zone as an expired cursor', async () => {
  const repository = createCloudKitRepository(createFakeCloudKitModule());
  await expect(repository.listChanges('7')).rejects.toMatchObject({ failure: 'cursorExpired' });
});
