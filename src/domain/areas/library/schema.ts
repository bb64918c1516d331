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

export const LIBRARY_STATUSES = ['queued', 'inProgress', 'finished'] as const;
export const LIBRARY_FORMATS = ['book', 'film', 'series', 'article', 'podcast'] as const;

export const libraryItemSchema = z.object({
  title: titleSchema,
  format: z.enum(LIBRARY_FORMATS).default('book'),
  creator: shortTextSchema,
  status: z.enum(LIBRARY_STATUSES).default('queued'),
  finishedOn: makeOptional(localDateSchema),
  body: bodySchema,
});

export const libraryCollections = {
  libraryItem: defineCollection({
    area: 'library',
    schema: libraryItemSchema,
    getIndexValues: (item) => ({ date: item.finishedOn, isActive: item.status !== 'finished' }),
    getSearchDocument: (item) => createGeneralDocument(item.title, item.creator, item.body),
    describe: ({ title, format, creator, status }, { t }) => ({
      title,
      subtitle: joinDetails(creator || t(`library.formats.${format}`), t(`library.statuses.${status}`)),
    }),
  }),
};
