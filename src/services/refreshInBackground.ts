import { updateNotifications } from './notifications/updateNotifications';
import type { Runtime } from './runtime';
import { refreshWeather } from './weather/refreshWeather';
import { receiveCheckOffs, updateWidgets } from './widget/updateWidgets';

/** What the system's background task runs. Every step runs even when an earlier one fails. */
export async function refreshInBackground(runtime: Runtime): Promise<void> {
  // Check-offs come first, so that nothing already done is notified.
  const inputs = await Promise.allSettled([receiveCheckOffs(runtime), refreshWeather(runtime, 'background')]);
  const outputs = await Promise.allSettled([updateNotifications(runtime), updateWidgets(runtime)]);
  const failure = [...inputs, ...outputs].find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
