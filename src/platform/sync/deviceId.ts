import { randomUUID } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

const DEVICE_ID_KEY = 'syncDeviceId';
const STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Every record carries the ID, so only the last group of the UUID is used.
const DEVICE_ID_LENGTH = 12;

/** Kept where a system backup cannot carry it to another device. */
export async function getDeviceId(): Promise<string> {
  const storedId = await getItemAsync(DEVICE_ID_KEY, STORE_OPTIONS);
  if (storedId !== null) return storedId;
  const deviceId = randomUUID().slice(-DEVICE_ID_LENGTH);
  await setItemAsync(DEVICE_ID_KEY, deviceId, STORE_OPTIONS);
  return deviceId;
}
