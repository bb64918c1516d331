import { z } from 'zod';

import { defineCollection } from '../../records/defineCollection';

export const WEATHER_METRICS = ['tempHigh', 'tempLow', 'rainChance', 'wind'] as const;

export const weatherRuleSchema = z.object({
  metric: z.enum(WEATHER_METRICS),
  op: z.enum(['>', '<']),
  /** Always in °C, percent or km/h, so that changing units keeps the rule's meaning. */
  value: z.number(),
});

export const weatherCollections = {
  weatherRule: defineCollection({
    area: 'weather',
    schema: weatherRuleSchema,
    getIndexValues: () => ({}),
    getSearchDocument: () => null,
  }),
};
