import type { LiveTimerService } from '../../services/timers/liveTimerService';

export function createDeviceLiveTimers(): LiveTimerService {
  return {};
}
