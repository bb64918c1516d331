import type { HealthReader } from '../../domain/areas/health/types';
import type { SourceDependencies } from '../runtime';

export function createHealthReader(_dependencies: SourceDependencies): HealthReader {
  return { listDays: async () => [] };
}
