import { z } from 'zod';

import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import {
  bodySchema,
  localDateSchema,
  makeOptional,
  shortTextSchema,
  titleSchema,
} from '../../records/fieldSchemas';

export const CONTENT_STATUSES = ['idea', 'drafting', 'scheduled', 'published'] as const;

export const contentItemSchema = z.object({
  title: titleSchema,
  status: z.enum(CONTENT_STATUSES).default('idea'),
  channel: shortTextSchema,
  publishDate: makeOptional(localDateSchema),
  body: bodySchema,
});

export const contentCollections = {
  contentItem: defineCollection({
    area: 'content',
    schema: contentItemSchema,
    getIndexValues: (item) => ({ date: item.publishDate, isActive: item.status !== 'published' }),
    getSearchDocument: (item) => createGeneralDocument(item.title, item.channel, item.body),
  }),
};
