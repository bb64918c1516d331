import { z } from 'zod';

import { defineCollection } from '../records/defineCollection';
import { localDateSchema } from '../records/fieldSchemas';

/** Its ID is `deriveRecordId('insightDismissal', insightKey)`. */
const insightDismissalSchema = z.object({ insightKey: z.string(), date: localDateSchema });

export const insightCollections = {
  insightDismissal: defineCollection({
    area: null,
    schema: insightDismissalSchema,
    getIndexValues: (dismissal) => ({ date: dismissal.date, isActive: false }),
    getSearchDocument: () => null,
  }),
};
