import type { AreaSample } from './sampleContext';

export const moneySample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};
