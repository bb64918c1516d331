import type { AreaQueries } from '../areaQueryTypes';

export const projectsQueries: AreaQueries = { getSummary: async () => null };
