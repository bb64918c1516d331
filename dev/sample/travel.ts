import type { AreaSample } from './sampleContext';

export const travelSample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
