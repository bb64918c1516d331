import { z } from 'zod';

import { defineCollection } from '../../records/defineCollection';

export const WEATHER_METRICS = ['tempHigh', 'tempLow', 'rainChance', 'wind'] as const;
export type WeatherMetric = (typeof WEATHER_METRICS)[number];

export const WEATHER_OPERATORS = ['>', '<'] as const;

export const weatherRuleSchema = z.object({
  metric: z.enum(WEATHER_METRICS),
  op: z.enum(WEATHER_OPERATORS),
  /** Always in °C, percent or km/h, so that changing units keeps the rule's meaning. */
  value: z.number(),
});
export type WeatherRuleFields = z.output<typeof weatherRuleSchema>;

export const weatherCollections = {
  weatherRule: defineCollection({
    area: 'weather',
    schema: weatherRuleSchema,
    getIndexValues: () => ({}),
    getSearchDocument: () => null,
    describe: ({ metric }, { t }) => ({
      title: t(`weather.metrics.${metric}`),
      subtitle: t('weather.rules.name'),
    }),
  }),
};
