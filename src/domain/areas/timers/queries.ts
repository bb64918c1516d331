import type { AreaQueries } from '../areaQueryTypes';

export const timersQueries: AreaQueries = { getSummary: async () => null };
