import type { LauncherService } from '../../services/voice/launcherService';

export function createDeviceLauncher(): LauncherService {
  return {};
}
