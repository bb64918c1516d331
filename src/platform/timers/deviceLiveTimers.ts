import { createLiveActivity } from 'expo-widgets';

import { Unsupported } from '../../domain/errors';
import type { LiveTimerService } from '../../services/timers/liveTimerService';
import { palettes } from '../../theme/palettes';
import { TimerActivityLayout } from './TimerActivityLayout';

const { background, text, secondaryText, areas } = palettes.dark;
const COLORS = { background, text, secondaryText, accent: areas.timers };

/** expo-widgets throws this both for a device without Live Activities and when they are switched off. */
function isUnsupportedError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';
}

export function createDeviceLiveTimers(): LiveTimerService {
  const activities = createLiveActivity('MiradorTimer', TimerActivityLayout);
  return {
    listHandles: async () => activities.getInstances().map((activity) => activity.getId()),
    async start(timer) {
      try {
        // Stale from the end, so that it reads "Finished" although a closed app cannot end it.
        return activities.start({ timer, colors: COLORS }, timer.url, new Date(timer.endsAt)).getId();
      } catch (error) {
        throw isUnsupportedError(error) ? new Unsupported('liveTimers') : error;
      }
    },
    async end(handle) {
      await activities
        .getInstances()
        .find((activity) => activity.getId() === handle)
        ?.end('immediate');
    },
  };
}
