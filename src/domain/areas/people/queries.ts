import type { AreaQueries } from '../areaQueryTypes';

export const peopleQueries: AreaQueries = { getSummary: async () => null };
