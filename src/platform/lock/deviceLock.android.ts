import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import type { LockService } from '../../services/lock/lockService';
import { createSystemLock } from './systemLock';

export function createDeviceLock(): LockService {
  return {
    ...createSystemLock(),
    blockScreenCapture() {
      // Both reject only when the activity is gone, and then there is no window to protect.
      preventScreenCaptureAsync().catch(() => undefined);
      return () => void allowScreenCaptureAsync().catch(() => undefined);
    },
  };
}
