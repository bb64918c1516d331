import { Directory } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';

import { createDocumentDirectory } from './documentDirectory';

jest.mock('expo-file-system/legacy', () => ({ StorageAccessFramework: { readDirectoryAsync: jest.fn() } }));

/** An expo-file-system `Directory` whose provider uses opaque document IDs. */
function createProviderDirectory() {
  const files = [];
  return {
    uri: 'content://provider/tree/1/',
    list: () => [...files],
    info: jest.fn(() => ({ exists: true, files: files.map(({ displayName }) => displayName) })),
    createFile(displayName) {
      let content = '';
      const file = {
        uri: `content://provider/document/${files.length}`,
        displayName,
        write: (text) => void (content = text),
        text: async () => content,
      };
      files.push(file);
      return file;
    },
  };
}

test('reads a file by its display name when the URI does not contain it', async () => {
  const provider = createProviderDirectory();
  provider.createFile('first.jsonl').write('one');
  provider.createFile('second.jsonl').write('two');
  const directory = createDocumentDirectory(provider);
  await directory.listFileNames();
  expect(await directory.readFile('second.jsonl')).toBe('two');
});

test('lists its own files without asking the provider for names', async () => {
  const provider = createProviderDirectory();
  const directory = createDocumentDirectory(provider);
  await directory.createFile('first.jsonl', 'one');
  expect(await directory.listFileNames()).toEqual(['first.jsonl']);
  expect(provider.info).not.toHaveBeenCalled();
});

test('refuses to pair names with a listing that changed meanwhile', async () => {
  const provider = createProviderDirectory();
  provider.createFile('first.jsonl');
  provider.info.mockImplementation(() => ({ files: [provider.createFile('other.txt').displayName] }));
  await expect(createDocumentDirectory(provider).listFileNames()).rejects.toThrow('changed while');
});

test.each([
  ['primary%3ADocuments%2FMirador', 'primary%3ADocuments%2FMirador%2Ffirst.jsonl'],
  ['1A2B-3C4D%3A', '1A2B-3C4D%3Afirst.jsonl'],
])("lists %s in the device's storage with one asynchronous call", async (treeId, documentId) => {
  const treeUri = `content://com.android.externalstorage.documents/tree/${treeId}`;
  StorageAccessFramework.readDirectoryAsync.mockResolvedValue([`${treeUri}/document/${documentId}`]);
  expect(await createDocumentDirectory(new Directory(treeUri)).listFileNames()).toEqual(['first.jsonl']);
});
