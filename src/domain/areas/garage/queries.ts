import type { AreaQueries } from '../areaQueryTypes';

export const garageQueries: AreaQueries = { getSummary: async () => null };
