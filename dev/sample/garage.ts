import type { AreaSample } from './sampleContext';

export const garageSample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
