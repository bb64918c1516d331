import type { AreaQueries } from '../areaQueryTypes';

export const journalQueries: AreaQueries = { getSummary: async () => null };
