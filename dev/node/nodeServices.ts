import { randomUUID } from 'node:crypto';

import { toDate } from '../../src/domain/dates/localDate';
import type { Language } from '../../src/domain/settings';
import type { KeyValueStore, LifecycleState } from '../../src/services/device';
import type { Services } from '../../src/services/services';
import { createEmitter } from '../../src/utils/emitter';
import type { DevEnvironment } from '../environment';
import { addReadFailures } from '../failingDatabase';
import { createFakeServices } from '../fakeServices';
import { REGIONS, type Scenario } from '../options';
import { openNodeDatabase } from './nodeDatabase';

export interface NodeServiceOptions {
  /** Local time, `YYYY-MM-DDTHH:mm`. */
  now?: string;
  scenario?: Scenario;
  language?: Language;
  region?: keyof typeof REGIONS;
  /** The link that launches the app. */
  initialUrl?: string;
}

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    setItem: async (key, value) => void values.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** A clock that stands still until it is moved. */
function createManualClock(localTime: string) {
  const parseLocalTime = (text: string) => toDate(text.slice(0, 10), text.slice(11, 16)).getTime();
  let nowMs = parseLocalTime(localTime);
  return {
    getNow: () => new Date(nowMs),
    setLocalTime: (text: string) => void (nowMs = parseLocalTime(text)),
    advanceBy: (durationMs: number) => void (nowMs += durationMs),
  };
}

/** Services for tests and tools: real SQLite in memory, the fakes, and controls for the clock and the lifecycle. */
export function createNodeServices({
  now = '2027-01-12T10:00',
  scenario = 'empty',
  language = 'en',
  region = language === 'es' ? 'ES' : 'US',
  initialUrl,
}: NodeServiceOptions = {}) {
  const clock = createManualClock(now);
  const environment: DevEnvironment = { scenario, language, getNow: clock.getNow, failureModes: {} };
  const database = openNodeDatabase();
  const incomingUrls = createEmitter<string>();
  const openedUrls: string[] = [];
  const services = {
    ...createFakeServices(environment),
    getRegion: () => ({ ...REGIONS[region], language }),
    createId: (): string => randomUUID(),
    openDatabase: async () => addReadFailures(database, environment),
    keyValueStore: createMemoryStore(),
    lifecycle: createEmitter<LifecycleState>(),
    links: {
      getInitialUrl: async () => initialUrl ?? null,
      subscribe: incomingUrls.subscribe,
      openUrl: async (url: string) => void openedUrls.push(url),
    },
    haptics: { playSuccess: () => undefined, playSelection: () => undefined },
    DateTimePicker: () => null,
  } satisfies Services;
  return { services, environment, clock, database, incomingUrls, openedUrls };
}
