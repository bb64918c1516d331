import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Directory } from 'expo-file-system';

import { CloudError, type CloudService } from '../../services/sync/cloudService';
import { createDirectoryRepository } from '../../services/sync/directoryRepository';
import { memoizeByKey } from '../../utils/memoize';
import { getDeviceId } from './deviceId';
import { createDocumentDirectory, getDocumentName } from './documentDirectory';

// Not a device value: "delete everywhere" clears those, and sync continues afterwards.
const DIRECTORY_URI_KEY = 'syncDirectoryUri';

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}

/** A directory that the user picks, which their own provider keeps in sync. The grant outlives a restart. */
export function createDeviceCloud(): CloudService {
  const getRepository = memoizeByKey((uri: string) =>
    createDirectoryRepository(createDocumentDirectory(new Directory(uri)), randomUUID),
  );
  return {
    provider: 'directory',
    getDeviceId,

    async openAccount() {
      const uri = await AsyncStorage.getItem(DIRECTORY_URI_KEY);
      if (uri === null) return null;
      const directory = new Directory(uri);
      // A missing directory or a revoked grant lists as empty, which must not pass for a successful sync.
      if (!directory.exists) throw new CloudError('refused');
      return { id: uri, name: getDocumentName(directory), repository: getRepository(uri) };
    },

    async pickDirectory() {
      try {
        const { uri } = await Directory.pickDirectoryAsync();
        await AsyncStorage.setItem(DIRECTORY_URI_KEY, uri);
        return true;
      } catch (error) {
        if (isPickerCancellation(error)) return false;
        throw error;
      }
    },
  };
}
