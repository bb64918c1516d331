import { z } from 'zod';

import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import { instantSchema, makeOptional, shortTextSchema } from '../../records/fieldSchemas';

const MAX_DURATION_SEC = 24 * 60 * 60;

export const timerSchema = z.object({
  label: shortTextSchema,
  durationSec: z.int().min(1).max(MAX_DURATION_SEC),
  /** Current unless the timer is running; then the remainder is `endsAt` minus now. */
  remainingSec: z.number().min(0).max(MAX_DURATION_SEC),
  state: z.enum(['idle', 'running', 'paused', 'finished']).default('idle'),
  endsAt: makeOptional(instantSchema),
});

export const timerCollections = {
  timer: defineCollection({
    area: 'timers',
    schema: timerSchema,
    getIndexValues: ({ state }) => ({ isActive: state === 'running' || state === 'paused' }),
    getSearchDocument: ({ label }) => (label ? createGeneralDocument(label) : null),
  }),
};
