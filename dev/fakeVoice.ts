import type { VoiceService } from '../src/services/voice/voiceService';
import type { DevEnvironment } from './environment';

export function createFakeVoice(_environment: DevEnvironment): VoiceService {
  return {};
}
