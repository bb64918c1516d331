import type { AreaSample } from './sampleContext';

export const routinesSample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
