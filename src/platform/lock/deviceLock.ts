import type { LockService } from '../../services/lock/lockService';

export function createDeviceLock(): LockService {
  return {};
}
