import { z } from 'zod';

import { joinDetails } from '../../../utils/text';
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
    getIndexValues: (countdown) => ({ date: countdown.targetDate, sortKey: countdown.targetTime ?? '' }),
    getSearchDocument: (countdown) => createGeneralDocument(countdown.title),
    describe: ({ title, targetDate }, { formatter }) => ({
      title,
      subtitle: joinDetails(
        formatter.formatCalendarDate(targetDate),
        formatter.formatDayDistance(targetDate),
      ),
    }),
  }),
};
