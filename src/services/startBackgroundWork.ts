import type { Unsubscribe } from '../utils/emitter';
import { recoverJournalDrafts } from './journal/journalDrafts';
import { startNotificationScheduling } from './notifications/startNotificationScheduling';
import type { Runtime } from './runtime';
import { startSync } from './sync/startSync';
import { startLiveTimers } from './timers/startLiveTimers';
import { startTimerTracking } from './timers/startTimerTracking';
import { startVoice } from './voice/startVoice';
import { startWatchLink } from './watch/startWatchLink';
import { startWeatherRefresh } from './weather/startWeatherRefresh';
import { startWidgetPublishing } from './widget/startWidgetPublishing';

/** Permissions, calendars and health data can change while the app is away, and send no event. */
function startForegroundRefresh({ services, dataChanges }: Runtime): Unsubscribe {
  return services.lifecycle.subscribe((state) => {
    if (state === 'active') dataChanges.emit({ origin: 'source', topics: 'all' });
  });
}

/** Starts the work that follows data changes while the app is open. The result stops it. */
export function startBackgroundWork(runtime: Runtime): Unsubscribe {
  void recoverJournalDrafts(runtime);
  const stopFunctions = [
    startForegroundRefresh(runtime),
    startSync(runtime),
    startWeatherRefresh(runtime),
    startTimerTracking(runtime),
    startNotificationScheduling(runtime),
    startWidgetPublishing(runtime),
    startLiveTimers(runtime),
    startVoice(runtime),
    startWatchLink(runtime),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
