import AsyncStorage from '@react-native-async-storage/async-storage';

import { checkOffSchema, type CheckOff } from '../../../domain/widget/snapshot';

// One key for each click, so that concurrent tasks never overwrite each other.
const KEY_PREFIX = 'widgetCheckOff:';

export function enqueueCheckOff(checkOff: CheckOff): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + checkOff.id, JSON.stringify(checkOff));
}

export async function listCheckOffs(): Promise<CheckOff[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await AsyncStorage.multiGet(keys);
  // A value is null when another task dequeued it after the keys were read.
  return entries.flatMap(([, json]) => checkOffSchema.safeParse(JSON.parse(json ?? 'null')).data ?? []);
}

export async function dequeueCheckOffs(checkOffs: readonly CheckOff[]): Promise<void> {
  for (const { id } of checkOffs) await AsyncStorage.removeItem(KEY_PREFIX + id);
}
