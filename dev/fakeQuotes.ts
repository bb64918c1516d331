import type { QuoteSource } from '../src/services/money/quoteSource';
import type { DevEnvironment } from './environment';

export function createFakeQuotes(_environment: DevEnvironment): QuoteSource {
  return {};
}
