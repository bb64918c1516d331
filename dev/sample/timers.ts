import type { AreaSample } from './sampleContext';

export const timersSample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
