import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { STRICTEST_LOCK_SETTINGS, type LockSettings } from '../domain/lock/lockRules';
import type { Links } from '../services/device';
import { getAppLock, type AppLock } from '../services/lock/appLock';
import { showToast } from './toast';
import { useServices } from './useRuntime';

export function useAppLock(): AppLock {
  return getAppLock(useServices());
}

export function useLockSettings(): LockSettings {
  return useStore(useAppLock().store, (state) => state.settings ?? STRICTEST_LOCK_SETTINGS);
}

/** Shows the system prompt and resolves to whether the user passed it. A failure is explained in a toast. */
export function useAuthentication(): (reason: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { lock } = useServices();
  return async (reason) => {
    const result = await lock
      .authenticate({ reason, cancelLabel: t('common.cancel') })
      .catch(() => 'failed' as const);
    if (result === 'noPasscode' || result === 'failed') showToast(t(`lock.results.${result}`));
    return result === 'success';
  };
}

/** Guards a sensitive action: asks again while app lock is on, and otherwise resolves to true. */
export function useReauthentication(): (reason: string) => Promise<boolean> {
  const { lockEnabled } = useLockSettings();
  const authenticate = useAuthentication();
  return async (reason) => !lockEnabled || authenticate(reason);
}

export function useUnlockedLinks(): Links {
  return useAppLock().links;
}
