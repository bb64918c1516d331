import type { Unsubscribe } from '../../utils/emitter';
import type { Runtime } from '../runtime';

export function startWatchLink(_runtime: Runtime): Unsubscribe {
  return () => undefined;
}
