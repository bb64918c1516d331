import type { Unsubscribe } from '../utils/emitter';
import { startAnswerRedaction } from './ask/redactAnswers';
import { recoverJournalDrafts } from './journal/journalDrafts';
import { startNotificationScheduling } from './notifications/startNotificationScheduling';
import type { Runtime } from './runtime';
import { startForegroundRefresh } from './startForegroundRefresh';
import { startSync } from './sync/startSync';
import { startLiveTimers } from './timers/startLiveTimers';
import { startTimerTracking } from './timers/startTimerTracking';
import { startVoice } from './voice/startVoice';
import { startWatchLink } from './watch/startWatchLink';
import { startWeatherRefresh } from './weather/startWeatherRefresh';
import { startWidgetPublishing } from './widget/startWidgetPublishing';

/** Starts the work that follows data changes while the app is open. The result stops it. */
export function startBackgroundWork(runtime: Runtime): Unsubscribe {
  void recoverJournalDrafts(runtime);
  const stopFunctions = [
    startForegroundRefresh(runtime),
    startSync(runtime),
    startAnswerRedaction(runtime),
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
