import type { Assistant } from '../src/services/ask/assistant';
import type { DevEnvironment } from './environment';

export function createFakeAssistant(_environment: DevEnvironment): Assistant {
  return {};
}
