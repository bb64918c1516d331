import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { DAY_MS } from '../../domain/dates/localDate';
import type { FileService } from '../../services/backup/fileService';
import type { AppLifecycle } from '../../services/device';
import { yieldToEventLoop } from '../../utils/timeout';

const SHARED_FILE_RETENTION_MS = DAY_MS;

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createDeviceFiles(lifecycle: AppLifecycle): FileService {
  const shareDirectory = new Directory(Paths.cache, 'shared-files');
  // On iOS the receiving app has its copy when the sheet closes. On Android it has a URI, to read later.
  const isReadAfterSharing = Platform.OS === 'android';

  function deleteExpiredFiles(): void {
    if (!shareDirectory.exists) return;
    for (const entry of shareDirectory.list()) {
      const ageMs = Date.now() - (entry.info().modificationTime ?? 0);
      if (Math.abs(ageMs) >= SHARED_FILE_RETENTION_MS) entry.delete();
    }
  }

  // A widget update and the background task also start the process, so this runs with the app closed.
  deleteExpiredFiles();
  lifecycle.subscribe(deleteExpiredFiles);

  return {
    async shareFile({ name, mimeType, chunks }) {
      const file = new File(shareDirectory, name);
      try {
        file.create({ intermediates: true, overwrite: true });
        for (const chunk of chunks) {
          file.write(chunk, { append: true });
          await yieldToEventLoop();
        }
        await shareAsync(file.uri, { mimeType });
      } catch (error) {
        deleteIfPresent(file);
        throw error;
      }
      if (!isReadAfterSharing) deleteIfPresent(file);
    },

    deleteSharedFiles: () => deleteIfPresent(shareDirectory),

    async pickFile() {
      // No type filter: providers label the same file as JSON, CSV, plain text or binary.
      const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
      if (!file) return null;
      return {
        name: file.name,
        sizeBytes: file.size,
        readText: () => file.text(),
        readBytes: () => file.bytes(),
        release() {
          // iOS hands over a copy, and Android the user's original.
          if (Platform.OS === 'ios') deleteIfPresent(file);
        },
      };
    },
  };
}
