import type { Unsubscribe } from '../../utils/emitter';
import type { Runtime } from '../runtime';

export function startTimerTracking(_runtime: Runtime): Unsubscribe {
  return () => undefined;
}
