import type { SalesSource } from '../src/services/money/salesSource';
import type { DevEnvironment } from './environment';

export function createFakeSales(_environment: DevEnvironment): SalesSource {
  return {};
}
