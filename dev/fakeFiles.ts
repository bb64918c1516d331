import type { FileService } from '../src/services/backup/fileService';
import type { DevEnvironment } from './environment';

export function createFakeFiles(_environment: DevEnvironment): FileService {
  return {};
}
