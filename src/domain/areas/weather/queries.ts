import type { AreaQueries } from '../areaQueryTypes';

export const weatherQueries: AreaQueries = { getSummary: async () => null };
