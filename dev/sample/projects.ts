import type { AreaSample } from './sampleContext';

export const projectsSample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
