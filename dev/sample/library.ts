import type { AreaSample } from './sampleContext';

export const librarySample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
