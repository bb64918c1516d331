import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasLockTimedOut, type ClockReading, type LockSettings } from '../../domain/lock/lockRules';
import type { Unsubscribe } from '../../utils/emitter';
import { memoizeByObject } from '../../utils/memoizeByObject';
import type { LifecycleState, Links } from '../device';
import type { Services } from '../services';
import type { AuthenticationPrompt, AuthenticationResult } from './lockService';
import { readLockSettings, subscribeToLockSettings } from './lockSettings';

interface AppLockState {
  /** Null until they have been read. */
  settings: LockSettings | null;
  isLocked: boolean;
  /** False from launch until the first unlock. */
  hasUnlocked: boolean;
  isActive: boolean;
  /** The outcome of the last attempt to unlock. */
  lastResult: AuthenticationResult | null;
}

export interface AppLock {
  store: StoreApi<AppLockState>;
  /** Reads the settings and follows the lifecycle. The result stops it and locks again. */
  start(): Unsubscribe;
  unlock(prompt: AuthenticationPrompt): Promise<void>;
  /** Runs `action` at once, or when the lock and the cover are gone. */
  runWhenUnlocked(action: () => void): void;
  /** Links that wait for the unlock. On iOS, a sheet opened behind the lock would be presented above it. */
  links: Links;
}

/** Whether the lock screen or the app-switcher cover hides the app. */
export function isAppCovered({ isLocked, isActive, settings }: AppLockState): boolean {
  return isLocked || (!isActive && settings?.lockEnabled === true);
}

const UNLOCKED = { isLocked: false, hasUnlocked: true, lastResult: null };

function createAppLock({ lock, lifecycle, links, getNow }: Services): AppLock {
  const store = createStore<AppLockState>(() => ({
    settings: null,
    isLocked: true,
    hasUnlocked: false,
    isActive: true,
    lastResult: null,
  }));
  let leftAt: ClockReading | null = null;
  let isPrompting = false;
  let urlBeforeFirstUnlock: string | null = null;

  async function loadSettings() {
    const settings = await readLockSettings(lock);
    store.setState({ settings, ...(settings.lockEnabled ? {} : UNLOCKED) });
  }

  function handleLifecycle(state: LifecycleState) {
    const now = { wallClockMs: getNow().getTime(), monotonicMs: lock.getMonotonicMs() };
    if (state === 'background') leftAt ??= now;
    if (state !== 'active') return store.setState({ isActive: false });

    const { isLocked, settings } = store.getState();
    const isTimedOut = settings?.lockEnabled === true && leftAt !== null && hasLockTimedOut(leftAt, now);
    leftAt = null;
    store.setState({ isActive: true, isLocked: isLocked || isTimedOut });
  }

  function runWhenUnlocked(action: () => void) {
    if (!isAppCovered(store.getState())) return action();
    const unsubscribe = store.subscribe((state) => {
      if (isAppCovered(state)) return;
      unsubscribe();
      action();
    });
  }

  return {
    store,
    start() {
      void loadSettings();
      const stopFunctions = [
        lifecycle.subscribe(handleLifecycle),
        subscribeToLockSettings(lock, (settings) => store.setState({ settings })),
        links.subscribe((url) => {
          if (!store.getState().hasUnlocked) urlBeforeFirstUnlock = url;
        }),
      ];
      return () => {
        stopFunctions.forEach((stop) => stop());
        // Android can destroy the screen and keep the process, and the next screen is a new launch.
        store.setState(store.getInitialState());
        leftAt = null;
        urlBeforeFirstUnlock = null;
      };
    },
    async unlock(prompt) {
      if (isPrompting) return;
      isPrompting = true;
      // The lock may only be up because the previous read failed.
      await loadSettings();
      if (store.getState().isLocked) {
        const result = await lock.authenticate(prompt).catch(() => 'failed' as const);
        store.setState(result === 'success' ? UNLOCKED : { lastResult: result });
      }
      isPrompting = false;
    },
    runWhenUnlocked,
    links: {
      ...links,
      getInitialUrl: async () => urlBeforeFirstUnlock ?? links.getInitialUrl(),
      subscribe: (listener) => links.subscribe((url) => runWhenUnlocked(() => listener(url))),
    },
  };
}

export const getAppLock = memoizeByObject(createAppLock);
