import { z } from 'zod';

import { defineCollection } from '../records/defineCollection';
import { idSchema, titleSchema } from '../records/fieldSchemas';

export const CAPTURE_KINDS = ['task', 'note', 'idea', 'quote', 'person'] as const;
export type CaptureKind = (typeof CAPTURE_KINDS)[number];

const captureItemSchema = z.object({
  kind: z.enum(CAPTURE_KINDS),
  text: titleSchema,
  source: z.enum(['typed', 'dictated']),
  aiConfidence: z.number().min(0).max(1),
  /** The record that this capture created or added to. */
  recordId: idSchema,
});

export const captureCollections = {
  captureItem: defineCollection({
    area: null,
    schema: captureItemSchema,
    getIndexValues: (item) => ({ parentId: item.recordId, isActive: false }),
    getSearchDocument: () => null,
  }),
};
