import { z } from 'zod';

import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import {
  bodySchema,
  idSchema,
  localDateSchema,
  shortTextSchema,
  titleSchema,
} from '../../records/fieldSchemas';

export const tripSchema = z.object({
  name: titleSchema,
  destination: shortTextSchema,
  startDate: localDateSchema,
  endDate: localDateSchema,
  notes: bodySchema,
});

export const tripItemSchema = z.object({
  tripId: idSchema,
  list: z.enum(['packing', 'todo']),
  text: titleSchema,
  isDone: z.boolean().default(false),
});

export const travelCollections = {
  trip: defineCollection({
    area: 'travel',
    schema: tripSchema,
    // Indexed by its end, so that `from: today` selects the current and future trips.
    getIndexValues: (trip) => ({ date: trip.endDate, sortKey: trip.startDate }),
    getSearchDocument: (trip) => createGeneralDocument(trip.name, trip.destination, trip.notes),
  }),
  tripItem: defineCollection({
    area: 'travel',
    schema: tripItemSchema,
    getIndexValues: (item) => ({ parentId: item.tripId, isActive: !item.isDone }),
    getSearchDocument: (item) => createGeneralDocument(item.text),
  }),
};
