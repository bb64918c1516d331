import { File, type Directory } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';

import type { SyncDirectory } from '../../services/sync/directoryRepository';

// With any other type, Android appends that type's extension to the name.
const MIME_TYPE = 'application/octet-stream';

/** The provider of the device's own storage, whose document IDs are paths such as "primary:Mirador/a.txt". */
const DEVICE_STORAGE_URI_PREFIX = 'content://com.android.externalstorage.documents/';

/** The display name of an entry in the device's storage. Another provider's entry gives part of its ID. */
export function getDocumentName({ name }: File | Directory): string {
  return name.slice(name.lastIndexOf(':') + 1);
}

function joinUris(entries: readonly (File | Directory)[]): string {
  return entries.map(({ uri }) => uri).join();
}

/** A directory behind Android's Storage Access Framework, where a file's URI need not contain its name. */
export function createDocumentDirectory(directory: Directory): SyncDirectory {
  const namesByUri = new Map<string, string>();
  let entriesByName = new Map<string, File | Directory>();

  /** `info` alone gives display names, in listing order. It is slow, so it runs only for a new URI. */
  function loadNames(entries: readonly (File | Directory)[]): void {
    const names = directory.info().files ?? [];
    if (names.length !== entries.length || joinUris(directory.list()) !== joinUris(entries)) {
      throw new Error('The sync directory changed while it was being listed');
    }
    entries.forEach(({ uri }, index) => namesByUri.set(uri, names[index] ?? ''));
  }

  async function listNamedEntries(): Promise<[string, File | Directory][]> {
    // `list` and `info` block JavaScript for several provider queries per file, and `info` walks every
    // subdirectory. The legacy call runs on another thread, but it accepts only the device's storage.
    if (directory.uri.startsWith(DEVICE_STORAGE_URI_PREFIX)) {
      const uris = await StorageAccessFramework.readDirectoryAsync(directory.uri);
      return uris.map((uri) => new File(uri)).map((file) => [getDocumentName(file), file]);
    }
    const entries = directory.list();
    if (entries.some(({ uri }) => !namesByUri.has(uri))) loadNames(entries);
    return entries.map((entry) => [namesByUri.get(entry.uri) ?? '', entry]);
  }

  function getFile(name: string): File {
    const entry = entriesByName.get(name);
    if (entry && 'text' in entry) return entry;
    throw new Error(`The last listing of the sync directory has no file with name (${name})`);
  }

  return {
    async listFileNames() {
      entriesByName = new Map(await listNamedEntries());
      return [...entriesByName.keys()];
    },
    readFile: async (name) => getFile(name).text(),
    async createFile(name, text) {
      const file = directory.createFile(name, MIME_TYPE);
      file.write(text);
      namesByUri.set(file.uri, name);
    },
    deleteFile: async (name) => getFile(name).delete(),
  };
}
