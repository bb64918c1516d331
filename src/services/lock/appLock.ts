import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasLockTimedOut, type ClockReading, type LockSettings } from '../../domain/lock/lockRules';
import type { Unsubscribe } from '../../utils/emitter';
import { memoizeByObject } from '../../utils/memoizeByObject';
import type { LifecycleState } from '../device';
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
  /** Reads the settings and follows the lifecycle. The result stops it. */
  start(): Unsubscribe;
  unlock(prompt: AuthenticationPrompt): Promise<void>;
  /** Runs `action` at once, or when the lock and the cover are gone. */
  runWhenUnlocked(action: () => void): void;
}

/** Whether the lock screen or the app-switcher cover hides the app. */
export function isAppCovered({ isLocked, isActive, settings }: AppLockState): boolean {
  return isLocked || (!isActive && settings?.lockEnabled === true);
}

const UNLOCKED = { isLocked: false, hasUnlocked: true, lastResult: null };

function createAppLock({ lock, lifecycle, getNow }: Services): AppLock {
  const store = createStore<AppLockState>(() => ({
    settings: null,
    isLocked: true,
    hasUnlocked: false,
    isActive: true,
    lastResult: null,
  }));
  let leftAt: ClockReading | null = null;
  let isPrompting = false;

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

  return {
    store,
    start() {
      void loadSettings();
      const stopFunctions = [
        lifecycle.subscribe(handleLifecycle),
        subscribeToLockSettings(lock, (settings) => store.setState({ settings })),
      ];
      return () => stopFunctions.forEach((stop) => stop());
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
    runWhenUnlocked(action) {
      if (!isAppCovered(store.getState())) return action();
      const unsubscribe = store.subscribe((state) => {
        if (isAppCovered(state)) return;
        unsubscribe();
        action();
      });
    },
  };
}

export const getAppLock = memoizeByObject(createAppLock);
