import type { ConfirmationParameters } from '../../../domain/voice/links';
import { defineScreen, defineSheet, type RouteDefinition } from '../../routeDefinition';
import { ActionConfirmationSheet } from './ActionConfirmationSheet';
import { VoiceSettingsScreen } from './VoiceSettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VoiceSettings: undefined;
      ActionConfirmation: ConfirmationParameters;
    }
  }
}

export const voiceRoutes: RouteDefinition[] = [
  defineScreen('VoiceSettings', 'settings/voice', VoiceSettingsScreen),
  defineSheet('ActionConfirmation', 'confirm/:type', ActionConfirmationSheet),
];
