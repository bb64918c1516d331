import type { Unsubscribe } from '../../utils/emitter';
import type { Runtime } from '../runtime';

export function startSync(_runtime: Runtime): Unsubscribe {
  return () => undefined;
}
