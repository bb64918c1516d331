import type { Unsubscribe } from '../../utils/emitter';
import type { Runtime } from '../runtime';

export function startWidgetPublishing(_runtime: Runtime): Unsubscribe {
  return () => undefined;
}
