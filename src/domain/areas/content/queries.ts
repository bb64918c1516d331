import type { AreaQueries } from '../areaQueryTypes';

export const contentQueries: AreaQueries = { getSummary: async () => null };
