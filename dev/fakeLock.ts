import type { LockService } from '../src/services/lock/lockService';
import type { DevEnvironment } from './environment';

export function createFakeLock(_environment: DevEnvironment): LockService {
  return {};
}
