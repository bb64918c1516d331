import {
  DEFAULT_LOCK_SETTINGS,
  STRICTEST_LOCK_SETTINGS,
  type LockSettings,
} from '../../domain/lock/lockRules';
import { createEmitter, type Unsubscribe } from '../../utils/emitter';
import { memoizeByObject } from '../../utils/memoizeByObject';
import type { LockService } from './lockService';

const getChangeEmitter = memoizeByObject((_lock: LockService) => createEmitter<LockSettings>());

/** Never rejects: settings that cannot be read count as locked, with health records hidden. */
export async function readLockSettings(lock: LockService): Promise<LockSettings> {
  try {
    return (await lock.readSettings()) ?? DEFAULT_LOCK_SETTINGS;
  } catch {
    return STRICTEST_LOCK_SETTINGS;
  }
}

export async function updateLockSettings(lock: LockService, changes: Partial<LockSettings>): Promise<void> {
  const settings = { ...(await readLockSettings(lock)), ...changes };
  await lock.writeSettings(settings);
  getChangeEmitter(lock).emit(settings);
}

/** `listener` receives the settings after each stored change. */
export function subscribeToLockSettings(
  lock: LockService,
  listener: (settings: LockSettings) => void,
): Unsubscribe {
  return getChangeEmitter(lock).subscribe(listener);
}
