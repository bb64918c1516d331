import type { Unsubscribe } from '../../utils/emitter';
import type { Runtime } from '../runtime';

export function startLiveTimers(_runtime: Runtime): Unsubscribe {
  return () => undefined;
}
