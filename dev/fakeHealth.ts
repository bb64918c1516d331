import type { HealthSource } from '../src/services/health/healthSource';
import type { DevEnvironment } from './environment';

export function createFakeHealth(_environment: DevEnvironment): HealthSource {
  return {};
}
