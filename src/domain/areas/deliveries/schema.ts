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

export const deliverySchema = z.object({
  label: titleSchema,
  carrier: shortTextSchema,
  expectedDate: makeOptional(localDateSchema),
  /** Null while the delivery is expected. */
  arrivedOn: makeOptional(localDateSchema),
  notes: bodySchema,
});

export const deliveryCollections = {
  delivery: defineCollection({
    area: 'deliveries',
    schema: deliverySchema,
    getIndexValues: ({ arrivedOn, expectedDate }) => ({
      date: arrivedOn ?? expectedDate,
      isActive: arrivedOn === null,
    }),
    getSearchDocument: (delivery) => createGeneralDocument(delivery.label, delivery.carrier, delivery.notes),
    describe: ({ label, carrier, expectedDate, arrivedOn }, { t, formatter }) => ({
      title: label,
      subtitle: joinDetails(
        arrivedOn
          ? t('deliveries.arrivedOn', { day: formatter.formatOnDay(arrivedOn) })
          : expectedDate && t('deliveries.expectedOn', { day: formatter.formatOnDay(expectedDate) }),
        carrier,
      ),
    }),
  }),
};
