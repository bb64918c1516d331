import type { WatchService } from '../../services/watch/watchService';

/** An Apple Watch pairs only with an iPhone. */
export function createDeviceWatch(): WatchService {
  return {
    isAppInstalled: async () => false,
    subscribeToInstallation: () => () => undefined,
    publishState: () => undefined,
    subscribeToCommands: () => () => undefined,
  };
}
