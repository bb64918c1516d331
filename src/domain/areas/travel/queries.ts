import type { AreaQueries } from '../areaQueryTypes';

export const travelQueries: AreaQueries = { getSummary: async () => null };
