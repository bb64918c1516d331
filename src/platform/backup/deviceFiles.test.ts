import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createEmitter } from '../../utils/emitter';
import { createDeviceFiles } from './deviceFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { name: 'mirador.json', mimeType: 'application/json', chunks: ['{"a"', ':1}'] };
const HOUR_MS = 3_600_000;

const shareDirectory = new Directory(Paths.cache, 'shared-files');
const listSharedNames = () => (shareDirectory.exists ? shareDirectory.list().map(({ name }) => name) : []);

function createFiles(os) {
  jest.replaceProperty(Platform, 'OS', os);
  const lifecycle = createEmitter();
  return { ...createDeviceFiles(lifecycle), lifecycle };
}

function setSharedFileAge(ageMs) {
  jest.spyOn(Date, 'now').mockReturnValue(new File(shareDirectory, FILE.name).modificationTime + ageMs);
}

beforeEach(() => {
  shareAsync.mockResolvedValue(undefined);
  if (shareDirectory.exists) shareDirectory.delete();
});
afterEach(() => jest.restoreAllMocks());

describe('shareFile', () => {
  test('shares the chunks as one file', async () => {
    let sharedText;
    shareAsync.mockImplementation(async (uri) => (sharedText = await new File(uri).text()));
    await createFiles('ios').shareFile(FILE);
    expect(sharedText).toBe('{"a":1}');
  });

  test.each([
    ['ios', []],
    ['android', ['mirador.json']],
  ])('on %s leaves %j in the cache when the sheet closes', async (os, expectedNames) => {
    await createFiles(os).shareFile(FILE);
    expect(listSharedNames()).toEqual(expectedNames);
  });

  test.each(['ios', 'android'])('on %s leaves nothing in the cache when sharing fails', async (os) => {
    shareAsync.mockRejectedValue(new Error('Failed to share the file'));
    await expect(createFiles(os).shareFile(FILE)).rejects.toThrow('Failed to share the file');
    expect(listSharedNames()).toEqual([]);
  });
});

describe('a shared file in the cache', () => {
  test.each([
    [23, ['mirador.json']],
    [24, []],
    [-24, []],
  ])('at an age of %d hours leaves %j after a launch', async (ageHours, expectedNames) => {
    await createFiles('android').shareFile(FILE);
    setSharedFileAge(ageHours * HOUR_MS);
    createFiles('android');
    expect(listSharedNames()).toEqual(expectedNames);
  });

  test('expires in a process that stays alive', async () => {
    const { shareFile, lifecycle } = createFiles('android');
    await shareFile(FILE);
    setSharedFileAge(24 * HOUR_MS);
    lifecycle.emit('active');
    expect(listSharedNames()).toEqual([]);
  });

  test('is removed by deleteSharedFiles', async () => {
    const files = createFiles('android');
    await files.shareFile(FILE);
    files.deleteSharedFiles();
    expect(listSharedNames()).toEqual([]);
  });
});

describe('pickFile', () => {
  function chooseFile(text) {
    const file = new File(Paths.cache, 'contacts.vcf');
    file.write(text);
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
    return file;
  }

  test('resolves to null when the user cancels', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });
    expect(await createFiles('ios').pickFile()).toBeNull();
  });

  test('gives the name and the size in bytes', async () => {
    chooseFile('Begoña');
    expect(await createFiles('ios').pickFile()).toMatchObject({ name: 'contacts.vcf', sizeBytes: 7 });
  });

  test('reads the text', async () => {
    chooseFile('Begoña');
    const file = await createFiles('ios').pickFile();
    expect(await file.readText()).toBe('Begoña');
  });

  test('reads the bytes', async () => {
    chooseFile('ñ');
    const file = await createFiles('ios').pickFile();
    expect([...(await file.readBytes())]).toEqual([0xc3, 0xb1]);
  });

  test("deletes the picker's copy on iOS when released", async () => {
    const copy = chooseFile('Ana');
    (await createFiles('ios').pickFile()).release();
    expect(copy.exists).toBe(false);
  });

  test("keeps the user's original on Android when released", async () => {
    const original = chooseFile('Ana');
    (await createFiles('android').pickFile()).release();
    expect(original.exists).toBe(true);
  });
});
