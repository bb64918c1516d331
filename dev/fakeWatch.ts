import type { WatchService } from '../src/services/watch/watchService';
import type { DevEnvironment } from './environment';

export function createFakeWatch(_environment: DevEnvironment): WatchService {
  return {};
}
