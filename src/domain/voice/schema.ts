import { z } from 'zod';

import { defineCollection } from '../records/defineCollection';

export const voiceCollections = {
  /** Written in the transaction of a queued action. Its ID is `deriveRecordId('voiceReceipt', actionId)`. */
  voiceReceipt: defineCollection({
    area: null,
    schema: z.object({}),
    getIndexValues: () => ({ isActive: false }),
    getSearchDocument: () => null,
  }),
};
