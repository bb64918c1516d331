import AsyncStorage from '@react-native-async-storage/async-storage';

import { openDeviceDatabase } from '../src/platform/database';
import { NativeDateTimePicker } from '../src/platform/NativeDateTimePicker';
import type { DevHost } from './host';
import { devOptionsSchema } from './options';

export function createHost(): DevHost {
  return {
    options: devOptionsSchema.parse({}),
    openDatabase: () => openDeviceDatabase('mirador-dev.db'),
    keyValueStore: AsyncStorage,
    DateTimePicker: NativeDateTimePicker,
  };
}
