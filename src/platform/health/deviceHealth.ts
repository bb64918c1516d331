import type { HealthSource } from '../../services/health/healthSource';

export function createDeviceHealth(): HealthSource {
  return {};
}
