import type { AreaQueries } from '../areaQueryTypes';

export const calendarQueries: AreaQueries = { getSummary: async () => null };
