import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';
import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';

import { lockSettingsSchema } from '../../domain/lock/lockRules';
import type { AuthenticationResult, LockService } from '../../services/lock/lockService';

const SETTINGS_KEY = 'lockSettings';

// Background tasks read the settings while the device is locked, which the default accessibility forbids.
const STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  passcode_not_set: 'noPasscode',
  // With the passcode fallback allowed, Android reports this only when there is no screen lock.
  not_enrolled: 'noPasscode',
};

export function createSystemLock(): LockService {
  return {
    async readSettings() {
      const json = await getItemAsync(SETTINGS_KEY, STORE_OPTIONS);
      return json === null ? null : lockSettingsSchema.parse(JSON.parse(json));
    },
    writeSettings: (settings) => setItemAsync(SETTINGS_KEY, JSON.stringify(settings), STORE_OPTIONS),
    async authenticate({ reason, cancelLabel }) {
      const result = await authenticateAsync({
        promptMessage: reason,
        cancelLabel,
        disableDeviceFallback: false,
      });
      return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
    },
    getMonotonicMs: () => performance.now(),
  };
}
