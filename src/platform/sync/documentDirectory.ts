import type { Directory, File } from 'expo-file-system';

import type { SyncDirectory } from '../../services/sync/directoryRepository';

// With any other type, Android appends that type's extension to the name.
const MIME_TYPE = 'application/octet-stream';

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

  function getFile(name: string): File {
    const entry = entriesByName.get(name);
    if (entry && 'text' in entry) return entry;
    throw new Error(`The last listing of the sync directory has no file with name (${name})`);
  }

  return {
    async listFileNames() {
      const entries = directory.list();
      if (entries.some(({ uri }) => !namesByUri.has(uri))) loadNames(entries);
      entriesByName = new Map(entries.map((entry) => [namesByUri.get(entry.uri) ?? '', entry]));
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
