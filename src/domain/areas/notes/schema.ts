import { z } from 'zod';

import { joinDetails } from '../../../utils/text';
import { toLocalDate } from '../../dates/localDate';
import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import { bodySchema, titleSchema } from '../../records/fieldSchemas';

export const NOTE_KINDS = ['note', 'idea', 'quote'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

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
    describe: (note, { t, formatter }) => ({
      title: note.title,
      subtitle: joinDetails(
        t(`notes.kinds.${note.kind}`),
        formatter.formatDay(toLocalDate(new Date(note.updatedAt))),
      ),
    }),
  }),
};
