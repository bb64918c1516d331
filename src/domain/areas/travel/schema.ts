import { z } from 'zod';

import { joinDetails } from '../../../utils/text';
import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import {
  bodySchema,
  describeFieldError,
  idSchema,
  localDateSchema,
  shortTextSchema,
  titleSchema,
} from '../../records/fieldSchemas';

export const TRIP_LISTS = ['packing', 'todo'] as const;
export type TripList = (typeof TRIP_LISTS)[number];

export const tripSchema = z
  .object({
    name: titleSchema,
    destination: shortTextSchema,
    startDate: localDateSchema,
    endDate: localDateSchema,
    notes: bodySchema,
  })
  .refine(
    (trip) => trip.endDate >= trip.startDate,
    describeFieldError('endDate', 'travel.errors.endBeforeStart'),
  );

export const tripItemSchema = z.object({
  tripId: idSchema,
  list: z.enum(TRIP_LISTS),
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
    describe: ({ name, destination, startDate, endDate }, { formatter }) => ({
      title: name,
      subtitle: joinDetails(
        destination !== name && destination,
        formatter.formatDateRange({ from: startDate, to: endDate }),
      ),
    }),
  }),
  tripItem: defineCollection({
    area: 'travel',
    schema: tripItemSchema,
    getIndexValues: (item) => ({ parentId: item.tripId, isActive: !item.isDone }),
    getSearchDocument: (item) => createGeneralDocument(item.text),
    describe: (item, { t }) => ({ title: item.text, subtitle: t(`travel.lists.${item.list}`) }),
  }),
};
