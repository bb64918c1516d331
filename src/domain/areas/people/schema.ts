import { z } from 'zod';

import { joinDetails, normalizeText } from '../../../utils/text';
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
import { annualDateSchema, formatAnnualDate } from './annualDate';

export const INTERACTION_TYPES = ['call', 'visit', 'message'] as const;
export type InteractionType = (typeof INTERACTION_TYPES)[number];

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
    getSearchDocument: ({ name, notes, phone, importantDates }) =>
      createGeneralDocument(name, notes, phone, ...importantDates.map(({ label }) => label)),
    describe: ({ name, birthday, isFamily }, { t, formatter }) => ({
      title: name,
      subtitle: joinDetails(
        isFamily && t('people.family'),
        birthday && t('people.birthdayOn', { date: formatAnnualDate(formatter, birthday) }),
      ),
    }),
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
    describe: ({ type, at, note }, { t, formatter }) => ({
      title: t(`people.interactions.${type}`),
      subtitle: joinDetails(formatter.formatDay(toLocalDate(new Date(at))), note),
    }),
  }),
};
