import type { RingKind } from '../domain/areas/health/types';

/** Saturated enough for both themes. */
export const ringColors: Record<RingKind, string> = {
  move: '#f43f5e',
  moveTime: '#f43f5e',
  exercise: '#65c819',
  stand: '#06b6d4',
  steps: '#06b6d4',
};
