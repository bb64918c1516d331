import type { Dictation } from '../../services/capture/dictation';

export function createDeviceDictation(): Dictation {
  return {};
}
