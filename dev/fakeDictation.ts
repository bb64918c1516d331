import type { Dictation } from '../src/services/capture/dictation';
import type { DevEnvironment } from './environment';

export function createFakeDictation(_environment: DevEnvironment): Dictation {
  return {};
}
