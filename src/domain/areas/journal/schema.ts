import { z } from 'zod';

import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import { bodySchema, localDateSchema, shortTextSchema } from '../../records/fieldSchemas';

export const journalEntrySchema = z.object({
  date: localDateSchema,
  title: shortTextSchema,
  body: bodySchema,
});

export const journalCollections = {
  journalEntry: defineCollection({
    area: 'journal',
    schema: journalEntrySchema,
    getIndexValues: (entry) => ({ date: entry.date, isActive: false }),
    getSearchDocument: (entry) => createGeneralDocument(entry.title, entry.body),
  }),
};
