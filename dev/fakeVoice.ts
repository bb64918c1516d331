import type { VoiceCatalog, VoiceEntity } from '../src/domain/voice/catalog';
import type { ExposedRecord } from '../src/domain/voice/exposure';
import type { QueueEntry, VoiceService } from '../src/services/voice/voiceService';
import { createEmitter, type Emitter } from '../src/utils/emitter';
import { simulateFailure, type DevEnvironment } from './environment';

export interface FakeVoice extends VoiceService {
  catalog: VoiceCatalog | null;
  searchIndex: Map<string, VoiceEntity>;
  queue: QueueEntry[];
  activity: ExposedRecord | null;
  continuations: Emitter<string>;
  /** Queues `action` as an intent would, and signals it. */
  enqueueAction(action: { id: string }): void;
}

function createRefusedEntry({ getNow, language }: DevEnvironment): QueueEntry {
  const action = {
    id: 'refused-action',
    spokenAt: getNow().toISOString(),
    type: 'addPackingItem',
    target: { id: 'deleted-trip', title: language === 'es' ? 'Fin de semana en Oporto' : 'Porto weekend' },
    text: language === 'es' ? 'Cargador de la cámara' : 'Camera charger',
  };
  return { id: action.id, json: JSON.stringify(action) };
}

/** The failure mode `refused` starts with a queued action that fails. */
export function createFakeVoice(environment: DevEnvironment): FakeVoice {
  const queueChanges = createEmitter();
  const continuations = createEmitter<string>();

  async function runOperation(operation: () => unknown): Promise<void> {
    await simulateFailure(environment, 'voice');
    operation();
  }

  const voice: FakeVoice = {
    isSupported: environment.scenario !== 'unsupported',
    catalog: null,
    searchIndex: new Map(),
    queue: environment.failureModes.voice === 'refused' ? [createRefusedEntry(environment)] : [],
    activity: null,
    continuations,
    enqueueAction(action) {
      voice.queue.push({ id: action.id, json: JSON.stringify(action) });
      queueChanges.emit();
    },
    publishCatalog: (catalog) => runOperation(() => (voice.catalog = catalog)),
    indexEntities: (entities) =>
      runOperation(() => entities.forEach((entity) => voice.searchIndex.set(entity.url, entity))),
    removeFromIndex: (urls) => runOperation(() => urls.forEach((url) => voice.searchIndex.delete(url))),
    clearIndex: () => runOperation(() => voice.searchIndex.clear()),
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
