import type { AreaQueries } from '../areaQueryTypes';

export const countdownsQueries: AreaQueries = { getSummary: async () => null };
