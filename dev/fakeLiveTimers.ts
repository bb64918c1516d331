import type { LiveTimerService } from '../src/services/timers/liveTimerService';
import type { DevEnvironment } from './environment';

export function createFakeLiveTimers(_environment: DevEnvironment): LiveTimerService {
  return {};
}
