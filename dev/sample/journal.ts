import type { AreaSample } from './sampleContext';

export const journalSample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
