import { requireNativeModule } from 'expo';

import type { CloudService } from '../../services/sync/cloudService';
import { createCloudKitRepository, unwrapReply, type CloudKitModule } from './cloudKitRepository';
import { getDeviceId } from './deviceId';

/** The private CloudKit database of the signed-in iCloud account. Android has its own file. */
export function createDeviceCloud(): CloudService {
  const cloudKit = requireNativeModule<CloudKitModule>('MiradorCloud');
  const repository = createCloudKitRepository(cloudKit);
  return {
    provider: 'icloud',
    getDeviceId,
    async openAccount() {
      const id = unwrapReply(await cloudKit.getAccountId());
      return id ? { id, name: null, repository } : null;
    },
  };
}
