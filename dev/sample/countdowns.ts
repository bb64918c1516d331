import type { AreaSample } from './sampleContext';

export const countdownsSample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
