import type { AreaQueries } from '../areaQueryTypes';

export const moneyQueries: AreaQueries = { getSummary: async () => null };
