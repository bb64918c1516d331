import type { VoiceService } from '../../services/voice/voiceService';

export function createDeviceVoice(): VoiceService {
  return {};
}
