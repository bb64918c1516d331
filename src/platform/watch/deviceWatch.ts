import type { WatchService } from '../../services/watch/watchService';

export function createDeviceWatch(): WatchService {
  return {};
}
