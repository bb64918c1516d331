import { z } from 'zod';

import { joinDetails } from '../../../utils/text';
import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import {
  bodySchema,
  localDateSchema,
  makeOptional,
  shortTextSchema,
  titleSchema,
} from '../../records/fieldSchemas';

export const CONTENT_STATUSES = ['idea', 'drafting', 'scheduled', 'published'] as const;
export type ContentStatus = (typeof CONTENT_STATUSES)[number];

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
    describe: ({ title, status, channel, publishDate }, { t, formatter }) => ({
      title,
      subtitle: joinDetails(
        t(`content.statuses.${status}`),
        channel,
        publishDate && formatter.formatDay(publishDate),
      ),
    }),
  }),
};
