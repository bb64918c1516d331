import type { AreaSample } from './sampleContext';

export const weatherSample: AreaSample = {
  buildSample: () => [],
  buildActiveRecords: () => [],
  buildHistory: () => [],
};

export async function seedWeatherCache(_runtime: unknown, _scenario: string): Promise<void> {}
