import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory } from 'expo-file-system';

import { createDeviceCloud } from './deviceCloud.android';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const TREE_URI = 'content://com.android.externalstorage.documents/tree/';

/** Expo derives `code` from the name of the Kotlin exception. */
function failPicker(code) {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(Object.assign(new Error(code), { code }));
}

async function pickDirectory(treeId = 'primary%3AMirador') {
  const directory = new Directory(TREE_URI + treeId);
  directory.create({ intermediates: true, idempotent: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  await createDeviceCloud().pickDirectory();
  return directory;
}

beforeEach(() => AsyncStorage.clear());

test('has no account before a directory is picked', async () => {
  expect(await createDeviceCloud().openAccount()).toBeNull();
});

test('identifies the account by the picked directory after a restart', async () => {
  const { uri } = await pickDirectory();
  expect((await createDeviceCloud().openAccount()).id).toBe(uri);
});

test.each([
  ['primary%3AMirador', 'Mirador'],
  ['primary%3ADocuments%2FMis%20datos', 'Mis datos'],
])('names the directory %s "%s"', async (treeId, expectedName) => {
  await pickDirectory(treeId);
  expect((await createDeviceCloud().openAccount()).name).toBe(expectedName);
});

test('refuses a directory that was deleted or whose grant was revoked', async () => {
  (await pickDirectory()).delete();
  await expect(createDeviceCloud().openAccount()).rejects.toMatchObject({ failure: 'refused' });
});

test('resolves to false when the user cancels the picker', async () => {
  failPicker('ERR_PICKER_CANCELLED');
  expect(await createDeviceCloud().pickDirectory()).toBe(false);
});

test('keeps the previous directory when the user cancels the picker', async () => {
  await pickDirectory();
  failPicker('ERR_PICKER_CANCELLED');
  await createDeviceCloud().pickDirectory();
  expect((await createDeviceCloud().openAccount()).name).toBe('Mirador');
});

test('rejects when the picker fails', async () => {
  failPicker('ERR_UNEXPECTED');
  await expect(createDeviceCloud().pickDirectory()).rejects.toThrow('ERR_UNEXPECTED');
});
