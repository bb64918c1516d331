import type { AreaQueries } from '../areaQueryTypes';

export const notesQueries: AreaQueries = { getSummary: async () => null };
