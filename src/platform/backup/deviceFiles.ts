import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService } from '../../services/backup/fileService';
import { yieldToEventLoop } from '../../utils/timeout';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createDeviceFiles(): FileService {
  const shareDirectory = new Directory(Paths.cache, 'shared-files');
  // A process that was killed with the share sheet open left its file behind.
  deleteIfPresent(shareDirectory);

  return {
    async shareFile({ name, mimeType, chunks }) {
      try {
        const file = new File(shareDirectory, name);
        file.create({ intermediates: true, overwrite: true });
        for (const chunk of chunks) {
          file.write(chunk, { append: true });
          await yieldToEventLoop();
        }
        await shareAsync(file.uri, { mimeType });
      } finally {
        deleteIfPresent(shareDirectory);
      }
    },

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
