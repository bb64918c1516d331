import type { LauncherService } from '../src/services/voice/launcherService';
import type { DevEnvironment } from './environment';

export function createFakeLauncher(_environment: DevEnvironment): LauncherService {
  return {};
}
