import type { AreaQueries } from '../areaQueryTypes';

export const libraryQueries: AreaQueries = { getSummary: async () => null };
