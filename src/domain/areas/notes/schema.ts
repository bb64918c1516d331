import { z } from 'zod';

import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import { bodySchema, titleSchema } from '../../records/fieldSchemas';

export const NOTE_KINDS = ['note', 'idea', 'quote'] as const;

export const noteSchema = z.object({
  kind: z.enum(NOTE_KINDS).default('note'),
  title: titleSchema,
  body: bodySchema,
  tags: z.array(titleSchema).default([]),
});

export const noteCollections = {
  note: defineCollection({
    area: 'notes',
    schema: noteSchema,
    getIndexValues: (note) => ({ sortKey: note.updatedAt }),
    getSearchDocument: (note) => createGeneralDocument(note.title, note.body, note.tags.join(' ')),
  }),
};
