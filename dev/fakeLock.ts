import { lockSettingsSchema, type LockSettings } from '../src/domain/lock/lockRules';
import type { AuthenticationResult, LockService } from '../src/services/lock/lockService';
import { showBrowserPrompt } from './browserPrompt';
import { simulateFailure, type DevEnvironment } from './environment';

const STORAGE_KEY = 'dev:lockSettings';

export interface FakeLock extends LockService {
  settings: LockSettings | null;
  /** What `authenticate` answers outside a browser. */
  authenticationResult: AuthenticationResult;
  /** The reason of every prompt shown so far. */
  promptReasons: string[];
}

/** In a browser the settings survive a reload. The failure modes apply to the settings store. */
export function createFakeLock(environment: DevEnvironment): FakeLock {
  const browserStorage = typeof document === 'undefined' ? null : localStorage;
  const lock: FakeLock = {
    settings: lockSettingsSchema.nullable().parse(JSON.parse(browserStorage?.getItem(STORAGE_KEY) ?? 'null')),
    authenticationResult: 'success',
    promptReasons: [],
    async readSettings() {
      await simulateFailure(environment, 'lock');
      return lock.settings;
    },
    async writeSettings(settings) {
      await simulateFailure(environment, 'lock');
      lock.settings = settings;
      browserStorage?.setItem(STORAGE_KEY, JSON.stringify(settings));
    },
    async authenticate(prompt) {
      lock.promptReasons.push(prompt.reason);
      if (!browserStorage) return lock.authenticationResult;
      return (await showBrowserPrompt(prompt)) ? 'success' : 'cancelled';
    },
    getMonotonicMs: () => performance.now(),
  };
  return lock;
}
