import type { RouteDefinition } from '../../routeDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VoiceSettings: undefined;
    }
  }
}

export const voiceRoutes: RouteDefinition[] = [];
