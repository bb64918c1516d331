import type { AreaQueries } from '../areaQueryTypes';

export const healthQueries: AreaQueries = { getSummary: async () => null };
