import { z } from 'zod';

import { normalizeText } from '../../../utils/text';
import { toLocalDate } from '../../dates/localDate';
import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import {
  bodySchema,
  idSchema,
  instantSchema,
  makeOptional,
  shortTextSchema,
  titleSchema,
} from '../../records/fieldSchemas';

export const INTERACTION_TYPES = ['call', 'visit', 'message'] as const;

/** A date that recurs each year. `year` is null when the first year is unknown. */
export const annualDateSchema = z.object({
  month: z.int().min(1).max(12),
  day: z.int().min(1).max(31),
  year: makeOptional(z.int().min(1800).max(2200)),
});
export type AnnualDate = z.output<typeof annualDateSchema>;

export const personSchema = z.object({
  name: titleSchema,
  birthday: makeOptional(annualDateSchema),
  importantDates: z.array(z.object({ label: titleSchema, date: annualDateSchema })).default([]),
  reconnectEveryDays: makeOptional(z.int().min(7).max(365)),
  isFamily: z.boolean().default(false),
  phone: shortTextSchema,
  notes: bodySchema,
});

export const interactionSchema = z.object({
  personId: idSchema,
  type: z.enum(INTERACTION_TYPES),
  at: instantSchema,
  note: shortTextSchema,
});

export const peopleCollections = {
  person: defineCollection({
    area: 'people',
    schema: personSchema,
    getIndexValues: (person) => ({ sortKey: normalizeText(person.name) }),
    getSearchDocument: (person) => createGeneralDocument(person.name, person.notes, person.phone),
  }),
  interaction: defineCollection({
    area: 'people',
    schema: interactionSchema,
    getIndexValues: ({ at, personId }) => ({
      date: toLocalDate(new Date(at)),
      sortKey: at,
      parentId: personId,
      isActive: false,
    }),
    getSearchDocument: ({ note }) => (note ? createGeneralDocument(note) : null),
  }),
};
