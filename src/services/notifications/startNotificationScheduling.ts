import type { Unsubscribe } from '../../utils/emitter';
import type { Runtime } from '../runtime';

export function startNotificationScheduling(_runtime: Runtime): Unsubscribe {
  return () => undefined;
}
