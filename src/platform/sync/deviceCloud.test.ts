import { requireNativeModule } from 'expo';

import { createFakeCloudKitModule, replyWithError } from '../../../test/fakeCloudKitModule';
import { buildNoteVersion, listAllChanges } from '../../../test/syncDevices';
import { createDeviceCloud } from './deviceCloud';

jest.mock('expo-crypto', () => ({}));
jest.mock('expo-secure-store', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));

function openAccount(accountReply) {
  requireNativeModule.mockReturnValue({
    ...createFakeCloudKitModule(),
    getAccountId: async () => accountReply,
  });
  return createDeviceCloud().openAccount();
}

test('identifies the account by its user record', async () => {
  expect(await openAccount({ value: '_9f3a' })).toMatchObject({ id: '_9f3a', name: null });
});

test('has no account when the user is signed out', async () => {
  expect(await openAccount({ value: null })).toBeNull();
});

test.each(['offline', 'refused'])('does not report the error %s as signed out', async (code) => {
  await expect(openAccount(replyWithError(code))).rejects.toMatchObject({ failure: code });
});

test('saves records through the native module', async () => {
  const { repository } = await openAccount({ value: '_9f3a' });
  await repository.saveRecords([buildNoteVersion('a', 'Tortilla')]);
  expect((await listAllChanges(repository)).records).toMatchObject([{ data: { title: 'Tortilla' } }]);
});
