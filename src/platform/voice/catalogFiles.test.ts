import catalogFiles from '../../../modules/mirador-voice/ios/Core/Fixtures/catalogFiles.json';
import singleFileCatalog from '../../../modules/mirador-voice/ios/Core/Fixtures/singleFileCatalog.json';
import { createVoiceRuntime } from '../../../test/voiceFixtures';
import { putRecord } from '../../domain/records/changes';
import { updateLockSettings } from '../../services/lock/lockSettings';
import { clearCatalog, publishCatalog } from '../../services/voice/publishCatalog';
import { createDeviceVoice } from './deviceVoice';

const DONE_TASK = putRecord('task', 'old-rent', {
  title: 'Pay the rent for December',
  doneAt: '2026-12-11T17:00:00.000Z',
});

/** The real adapter over `files`, which behaves as `CatalogStore` does. */
async function createAppWithFiles(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));
  const voice = createDeviceVoice({
    readFile: async (path) => files.get(path) ?? null,
    writeFile: async (path, json) => files.set(path, json),
    removeFile: async (path) => files.forEach((_, name) => name.startsWith(path) && files.delete(name)),
    refreshShortcuts: async () => undefined,
    indexEntities: async () => undefined,
    clearIndex: async () => undefined,
  });
  return { ...(await createVoiceRuntime({ records: [DONE_TASK], services: { voice } })), files };
}

test('publishes the files that the Swift tests read', async () => {
  const { runtime, services, files } = await createAppWithFiles();
  await updateLockSettings(services.lock, { includeHealthInVoice: true });
  await publishCatalog(runtime);
  const entries = [...files].filter(([path]) => !path.startsWith('catalog/manifests/'));
  expect(Object.fromEntries(entries.map(([path, json]) => [path, JSON.parse(json)]))).toEqual(catalogFiles);
});

test('removes the entities from the single-file catalog of an earlier version', async () => {
  const { runtime, files } = await createAppWithFiles({ 'catalog.json': JSON.stringify(singleFileCatalog) });
  await publishCatalog(runtime);
  expect(files.get('catalog.json')).toBe('{"requiresUnlock":false}');
});

test('rebuilds a type whose manifest is corrupt', async () => {
  const { runtime, files } = await createAppWithFiles({ 'catalog/manifests/note.json': '' });
  await publishCatalog(runtime);
  expect(files.has('catalog/pages/note/0.json')).toBe(true);
});

test('clearing the catalog leaves only its settings', async () => {
  const { runtime, files } = await createAppWithFiles();
  await publishCatalog(runtime);
  await clearCatalog(runtime);
  expect([...files.keys()]).toEqual(['catalog.json']);
});
