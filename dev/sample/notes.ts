import type { AreaSample } from './sampleContext';

export const notesSample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
