import type { AreaSample } from './sampleContext';

export const peopleSample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
