import { z } from 'zod';

import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import { clockTimeSchema, localDateSchema, makeOptional, titleSchema } from '../../records/fieldSchemas';

export const countdownSchema = z.object({
  title: titleSchema,
  targetDate: localDateSchema,
  targetTime: makeOptional(clockTimeSchema),
});

export const countdownCollections = {
  countdown: defineCollection({
    area: 'countdowns',
    schema: countdownSchema,
    getIndexValues: (countdown) => ({ date: countdown.targetDate }),
    getSearchDocument: (countdown) => createGeneralDocument(countdown.title),
  }),
};
