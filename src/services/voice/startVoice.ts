import type { Unsubscribe } from '../../utils/emitter';
import type { Runtime } from '../runtime';

export function startVoice(_runtime: Runtime): Unsubscribe {
  return () => undefined;
}
