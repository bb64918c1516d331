import type { AreaQueries } from '../areaQueryTypes';

export const emailQueries: AreaQueries = { getSummary: async () => null };
