import type { ConfirmationParameters } from '../../../domain/voice/links';
import { defineScreen, defineSheet, type RouteDefinition } from '../../routeDefinition';
import { ActionConfirmationSheet } from './ActionConfirmationSheet';
import { VoiceCommandsScreen } from './VoiceCommandsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VoiceCommands: undefined;
      ActionConfirmation: ConfirmationParameters;
    }
  }
}

export const voiceRoutes: RouteDefinition[] = [
  defineScreen('VoiceCommands', 'settings/voice', VoiceCommandsScreen),
  defineSheet('ActionConfirmation', 'confirm/:type', ActionConfirmationSheet),
];
