import type { AreaSample } from './sampleContext';

export const deliveriesSample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
