import type { FileService } from '../../services/backup/fileService';

export function createDeviceFiles(): FileService {
  return {};
}
