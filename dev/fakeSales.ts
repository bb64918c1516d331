import { listDates, toLocalDate } from '../src/domain/dates/localDate';
import type { SalesSource } from '../src/services/money/salesSource';
import { simulateFailure, type DevEnvironment } from './environment';
import { createSampleSales } from './sample/money';

export function createFakeSales(environment: DevEnvironment): SalesSource {
  return {
    async fetchSales(range, currency) {
      await simulateFailure(environment, 'sales');
      if (environment.scenario === 'offline') throw new TypeError('Network request failed');
      const today = toLocalDate(environment.getNow());
      return listDates(range)
        .filter((date) => date < today)
        .map((date) => createSampleSales(date, today, currency));
    },
  };
}
