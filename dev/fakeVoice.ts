import type { VoiceEntity } from '../src/domain/voice/catalog';
import type { ExposedRecord } from '../src/domain/voice/exposure';
import type {
  CatalogManifest,
  CatalogSettings,
  QueueEntry,
  VoiceService,
} from '../src/services/voice/voiceService';
import { createEmitter, type Emitter } from '../src/utils/emitter';
import { simulateFailure, type DevEnvironment } from './environment';
import { getSampleId } from './sample/sampleContext';

export interface FakeVoice extends VoiceService {
  catalogSettings: CatalogSettings | null;
  /** The catalog's JSON files, by `<type>` for a manifest and by `<type>.<index>` for a page. */
  manifests: Map<string, string>;
  pages: Map<string, string>;
  searchIndex: Map<string, VoiceEntity & { domain: string }>;
  queue: QueueEntry[];
  activity: ExposedRecord | null;
  continuations: Emitter<string>;
  /** What an entity query reads. */
  listEntities(): VoiceEntity[];
  /** Queues `action` as an intent would, and signals it. */
  enqueueAction(action: { id: string }): void;
}

function createRefusedEntries({ getNow, language }: DevEnvironment): QueueEntry[] {
  const translate = (english: string, spanish: string) => (language === 'es' ? spanish : english);
  const spokenAt = getNow().toISOString();
  return [
    {
      id: 'refused-packing-item',
      type: 'addPackingItem',
      target: { id: 'deleted-trip', title: translate('Porto weekend', 'Fin de semana en Oporto') },
      text: translate('Camera charger', 'Cargador de la cámara'),
    },
    {
      id: 'refused-fuel-log',
      type: 'logFuel',
      target: { id: getSampleId('vehicle', 'civic'), title: 'Civic' },
      volume: 38.5,
      cost: 61.25,
      odometer: 5040,
    },
  ].map((action) => ({ id: action.id, json: JSON.stringify({ ...action, spokenAt }) }));
}

function isInDomain(name: string, domain: string): boolean {
  return name === domain || name.startsWith(`${domain}.`);
}

/** The failure mode `refused` starts with two queued actions that fail. */
export function createFakeVoice(environment: DevEnvironment): FakeVoice {
  const queueChanges = createEmitter();
  const continuations = createEmitter<string>();

  async function runOperation(operation: () => unknown): Promise<void> {
    await simulateFailure(environment, 'voice');
    operation();
  }

  const voice: FakeVoice = {
    isSupported: environment.scenario !== 'unsupported',
    catalogSettings: null,
    manifests: new Map(),
    pages: new Map(),
    searchIndex: new Map(),
    queue: environment.failureModes.voice === 'refused' ? createRefusedEntries(environment) : [],
    activity: null,
    continuations,
    listEntities: () => [...voice.pages.values()].flatMap((json) => JSON.parse(json) as VoiceEntity[]),
    enqueueAction(action) {
      voice.queue.push({ id: action.id, json: JSON.stringify(action) });
      queueChanges.emit();
    },
    writeCatalogSettings: (settings) => runOperation(() => (voice.catalogSettings = settings)),
    readManifest: async (type) => JSON.parse(voice.manifests.get(type) ?? 'null') as CatalogManifest | null,
    writeManifest: (type, manifest) =>
      runOperation(() => voice.manifests.set(type, JSON.stringify(manifest))),
    readPage: async ({ type, index }) =>
      JSON.parse(voice.pages.get(`${type}.${index}`) ?? '[]') as VoiceEntity[],
    writePage: ({ type, index }, entities) =>
      runOperation(() => voice.pages.set(`${type}.${index}`, JSON.stringify(entities))),
    clearPages: (type) =>
      runOperation(() => {
        voice.manifests.delete(type);
        voice.pages.forEach((_, name) => isInDomain(name, type) && voice.pages.delete(name));
      }),
    refreshShortcuts: () => simulateFailure(environment, 'voice'),
    indexEntities: (domain, entities) =>
      runOperation(() =>
        entities.forEach((entity) => voice.searchIndex.set(entity.url, { ...entity, domain })),
      ),
    removeFromIndex: (urls) => runOperation(() => urls.forEach((url) => voice.searchIndex.delete(url))),
    clearIndex: (domain) =>
      runOperation(() =>
        voice.searchIndex.forEach(
          (item, url) => isInDomain(item.domain, domain) && voice.searchIndex.delete(url),
        ),
      ),
    async readQueue() {
      await simulateFailure(environment, 'voice');
      return [...voice.queue];
    },
    acknowledgeEntry: (id) =>
      runOperation(() => (voice.queue = voice.queue.filter((entry) => entry.id !== id))),
    clearQueue: () => runOperation(() => (voice.queue = [])),
    subscribeToQueue: queueChanges.subscribe,
    setActivity: (record) => runOperation(() => (voice.activity = record)),
    subscribeToContinuations: continuations.subscribe,
  };
  return voice;
}
