import type { CloudService } from '../src/services/sync/cloudService';
import type { DevEnvironment } from './environment';

export function createFakeCloud(_environment: DevEnvironment): CloudService {
  return {};
}
