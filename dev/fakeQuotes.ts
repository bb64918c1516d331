import type { Quote, QuoteSource } from '../src/services/money/quoteSource';
import { simulateFailure, type DevEnvironment } from './environment';

const QUOTES: Quote[] = [
  { symbol: 'AAPL', currency: 'USD', price: 252.18 },
  { symbol: 'MSFT', currency: 'USD', price: 512.3 },
  { symbol: 'ITX', currency: 'EUR', price: 48.15 },
  { symbol: 'VWCE', currency: 'EUR', price: 138.94 },
];

export function createFakeQuotes(environment: DevEnvironment): QuoteSource {
  return {
    async fetchQuotes(listings) {
      await simulateFailure(environment, 'quotes');
      if (environment.scenario === 'offline') throw new TypeError('Network request failed');
      return QUOTES.filter((quote) =>
        listings.some(({ symbol, currency }) => symbol === quote.symbol && currency === quote.currency),
      );
    },
  };
}
