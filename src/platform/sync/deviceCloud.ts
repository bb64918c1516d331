import type { CloudService } from '../../services/sync/cloudService';

export function createDeviceCloud(): CloudService {
  return {};
}
