import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import type { WatchService } from '../../services/watch/watchService';

/** Both directions carry JSON text, because WatchConnectivity refuses a dictionary that holds a null. */
export function createDeviceWatch(): WatchService {
  return {
    isAppInstalled: getIsWatchAppInstalled,
    subscribeToInstallation: (listener) => watchEvents.addListener('installed', () => listener()),
    publishState: (state) => updateApplicationContext({ state: JSON.stringify(state) }),
    // The library first passes on what arrived before this call. It queues that in memory only.
    subscribeToCommands: (listener) =>
      watchEvents.addListener('user-info', (payloads) => {
        for (const { command } of payloads) {
          if (typeof command === 'string') listener(command);
        }
      }),
  };
}
