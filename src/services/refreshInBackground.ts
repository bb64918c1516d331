import { updateNotifications } from './notifications/updateNotifications';
import type { Runtime } from './runtime';
import { refreshWeather } from './weather/refreshWeather';

/** What the system's background task runs. The plan is refilled even when the forecast fails. */
export async function refreshInBackground(runtime: Runtime): Promise<void> {
  try {
    await refreshWeather(runtime, 'background');
  } finally {
    await updateNotifications(runtime);
  }
}
