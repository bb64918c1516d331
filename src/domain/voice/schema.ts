import { z } from 'zod';

import { defineCollection } from '../records/defineCollection';
import { makeOptional } from '../records/fieldSchemas';

export const voiceCollections = {
  /** Written in the transaction of a queued action. Its ID is `getReceiptId(actionId)`. */
  voiceReceipt: defineCollection({
    area: null,
    // A receipt for the watch is never pruned, because the phone cannot tell what the watch may still resend.
    schema: z.object({ origin: makeOptional(z.literal('watch')) }),
    getIndexValues: () => ({ isActive: false }),
    getSearchDocument: () => null,
  }),
};
