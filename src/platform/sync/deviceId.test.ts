import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { getDeviceId } from './deviceId';

jest.mock('expo-crypto', () => ({ randomUUID: () => '0b6f6a0e-3c1d-4f55-9d0a-6a3f1c2e7b10' }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  getItemAsync.mockResolvedValue(null);
});

test('returns the stored ID', async () => {
  getItemAsync.mockResolvedValue('aaaabbbbcccc');
  expect(await getDeviceId()).toBe('aaaabbbbcccc');
});

test('creates an ID from the last group of a UUID', async () => {
  expect(await getDeviceId()).toBe('6a3f1c2e7b10');
});

test('stores a new ID where a backup cannot copy it', async () => {
  await getDeviceId();
  expect(setItemAsync).toHaveBeenCalledWith('syncDeviceId', '6a3f1c2e7b10', { keychainAccessible: 1 });
});

test('does not replace an ID that cannot be read', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));
  await expect(getDeviceId()).rejects.toThrow('User interaction is not allowed.');
  expect(setItemAsync).not.toHaveBeenCalled();
});

test('rejects instead of returning an ID that was not stored', async () => {
  setItemAsync.mockRejectedValue(new Error('I/O error.'));
  await expect(getDeviceId()).rejects.toThrow('I/O error.');
});
