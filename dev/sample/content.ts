import type { AreaSample } from './sampleContext';

export const contentSample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
