import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFiles } from './deviceFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { name: 'mirador.json', mimeType: 'application/json', chunks: ['{"a"', ':1}'] };

function listCache() {
  return new Directory(Paths.cache).list();
}

test('shares the chunks as one file', async () => {
  let sharedText;
  shareAsync.mockImplementation(async (uri) => (sharedText = await new File(uri).text()));
  await createDeviceFiles().shareFile(FILE);
  expect(sharedText).toBe('{"a":1}');
});

test('leaves nothing in the cache after sharing', async () => {
  shareAsync.mockResolvedValue(undefined);
  await createDeviceFiles().shareFile(FILE);
  expect(listCache()).toEqual([]);
});

test('leaves nothing in the cache when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('No view controller'));
  await expect(createDeviceFiles().shareFile(FILE)).rejects.toThrow('No view controller');
  expect(listCache()).toEqual([]);
});

test('removes the file that a killed process left in the cache', () => {
  new File(Paths.cache, 'shared-files', 'mirador.json').create({ intermediates: true });
  createDeviceFiles();
  expect(listCache()).toEqual([]);
});
