import { z } from 'zod';

import { truncateText } from '../../../utils/text';
import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import { bodySchema, localDateSchema, shortTextSchema } from '../../records/fieldSchemas';

export const journalEntrySchema = z.object({
  date: localDateSchema,
  title: shortTextSchema,
  body: bodySchema,
});

export type JournalFields = z.output<typeof journalEntrySchema>;

const EXCERPT_LENGTH = 160;

/** The start of `body` on one line. */
export function getExcerpt(body: string): string {
  return truncateText(body, EXCERPT_LENGTH);
}

export const journalCollections = {
  journalEntry: defineCollection({
    area: 'journal',
    schema: journalEntrySchema,
    getIndexValues: (entry) => ({ date: entry.date, isActive: false }),
    getSearchDocument: (entry) => createGeneralDocument(entry.title, entry.body),
    describe: ({ date, title, body }, { formatter }) => ({
      title: title || getExcerpt(body),
      subtitle: formatter.formatDay(date),
    }),
  }),
};
