import type { AreaQueries } from '../areaQueryTypes';

export const routinesQueries: AreaQueries = { getSummary: async () => null };
