import type { Unsubscribe } from '../utils/emitter';
import type { Runtime } from './runtime';

/** Permissions, calendars and health data can change while the app is away, and send no event. */
export function startForegroundRefresh({ services, dataChanges }: Runtime): Unsubscribe {
  return services.lifecycle.subscribe((state) => {
    if (state === 'active') dataChanges.emit({ origin: 'source', topics: 'all' });
  });
}
