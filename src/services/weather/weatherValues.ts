import { z } from 'zod';

import { instantSchema, localDateSchema } from '../../domain/records/fieldSchemas';
import { defineDeviceValue } from '../deviceValues';
import { FORECAST_FAILURE_REASONS } from './weatherSource';

const readingSchema = z.number().nullable();
const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() });
const locationSchema = coordinatesSchema.extend({ names: z.object({ en: z.string(), es: z.string() }) });
const conditionsSchema = z.object({ weatherCode: readingSchema, wind: readingSchema });
const momentSchema = conditionsSchema.extend({ temperature: readingSchema, isDay: z.boolean() });

const cacheSchema = z.object({
  location: locationSchema,
  isDeviceLocation: z.boolean(),
  fetchedAt: instantSchema,
  forecast: z.object({
    current: momentSchema.extend({ apparentTemperature: readingSchema }),
    hourly: z.array(momentSchema.extend({ at: instantSchema, rainChance: readingSchema })),
    daily: z.array(
      conditionsSchema.extend({
        date: localDateSchema,
        tempHigh: readingSchema,
        tempLow: readingSchema,
        rainChance: readingSchema,
      }),
    ),
    utcOffsetSeconds: z.number(),
  }),
});
export type WeatherCache = z.output<typeof cacheSchema>;

const failureSchema = z.object({
  reason: z.enum([...FORECAST_FAILURE_REASONS, 'location']),
  failedAt: instantSchema,
  retryAfterMs: z.number(),
});
export type WeatherFailure = z.output<typeof failureSchema>;

/** Null follows the device's location. */
export const chosenCityValue = defineDeviceValue('weatherCity', locationSchema.nullable(), null);

/** The last successful fetch. */
export const weatherCacheValue = defineDeviceValue('weatherCache', cacheSchema.nullable(), null);

/** Why the last refresh failed. A success clears it. */
export const weatherFailureValue = defineDeviceValue('weatherFailure', failureSchema.nullable(), null);

/** The recent forecast requests, newest first, failed ones included, with the exact coordinates sent. */
export const forecastRequestsValue = defineDeviceValue(
  'forecastRequests',
  z.array(coordinatesSchema.extend({ at: instantSchema })),
  [],
);
