import type { AreaQueries } from '../areaQueryTypes';

export const deliveriesQueries: AreaQueries = { getSummary: async () => null };
