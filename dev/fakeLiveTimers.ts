import { Unsupported } from '../src/domain/errors';
import type { LiveTimer } from '../src/domain/widget/liveTimers';
import type { LiveTimerService } from '../src/services/timers/liveTimerService';
import { simulateFailure, type DevEnvironment } from './environment';

export interface FakeLiveTimers extends LiveTimerService {
  /** The countdowns on the lock screen. */
  listShown(): LiveTimer[];
  startCount: number;
}

/** Unavailable in the `denied` and `unsupported` scenarios, and in the failure mode `unsupported`. */
export function createFakeLiveTimers(environment: DevEnvironment): FakeLiveTimers {
  const timersByHandle = new Map<string, LiveTimer>();
  const liveTimers: FakeLiveTimers = {
    startCount: 0,
    listShown: () => [...timersByHandle.values()],
    listHandles: async () => [...timersByHandle.keys()],
    async start(timer) {
      await simulateFailure(environment, 'liveTimers');
      const { scenario, failureModes } = environment;
      if (scenario === 'denied' || scenario === 'unsupported' || failureModes.liveTimers === 'unsupported') {
        throw new Unsupported('liveTimers');
      }
      liveTimers.startCount += 1;
      const handle = `countdown-${liveTimers.startCount}`;
      timersByHandle.set(handle, timer);
      return handle;
    },
    end: async (handle) => void timersByHandle.delete(handle),
  };
  return liveTimers;
}
