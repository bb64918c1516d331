import type { AreaSample } from './sampleContext';

export const healthSample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
