import { defineSheet, type RouteDefinition } from '../../routeDefinition';
import { CaptureSheet } from './CaptureSheet';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Capture: { text?: string } | undefined;
    }
  }
}

export const captureRoutes: RouteDefinition[] = [defineSheet('Capture', 'capture', CaptureSheet)];
