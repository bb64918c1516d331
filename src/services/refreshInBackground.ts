import { updateNotifications } from './notifications/updateNotifications';
import type { Runtime } from './runtime';
import { getSyncEngine } from './sync/syncEngine';
import { updateLiveTimers } from './timers/updateLiveTimers';
import { updateVoice } from './voice/startVoice';
import { getWatchLink } from './watch/watchLink';
import { refreshWeather } from './weather/refreshWeather';
import { receiveCheckOffs, updateWidgets } from './widget/updateWidgets';

/** What the system's background task runs. Every step runs even when an earlier one fails. */
export async function refreshInBackground(runtime: Runtime): Promise<void> {
  const results = [
    // Before sync, so that queued check-offs and voice actions are uploaded in the same run.
    ...(await Promise.allSettled([receiveCheckOffs(runtime), updateVoice(runtime)])),
    ...(await Promise.allSettled([getSyncEngine(runtime).syncNow(), refreshWeather(runtime, 'background')])),
    ...(await Promise.allSettled([
      updateNotifications(runtime),
      updateWidgets(runtime),
      updateLiveTimers(runtime),
      // Again, so that a record that another device deleted leaves Spotlight in this run.
      updateVoice(runtime),
      getWatchLink(runtime).publishState(),
    ])),
  ];
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
