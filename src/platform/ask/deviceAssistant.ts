import type { Assistant } from '../../services/ask/assistant';

export function createDeviceAssistant(): Assistant {
  return {};
}
