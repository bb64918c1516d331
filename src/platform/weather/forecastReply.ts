import { z } from 'zod';

import type { Forecast } from '../../domain/areas/weather/types';

const readingSchema = z.number().nullable();
const seriesSchema = z.array(readingSchema);
const unixTimesSchema = z.array(z.int().min(0).max(1e11)).min(1);

const replySchema = z.object({
  utc_offset_seconds: z.int().min(-86_400).max(86_400),
  current: z.object({
    temperature_2m: readingSchema,
    apparent_temperature: readingSchema,
    weather_code: readingSchema,
    is_day: readingSchema,
    wind_speed_10m: readingSchema,
  }),
  hourly: z.object({
    time: unixTimesSchema,
    temperature_2m: seriesSchema,
    weather_code: seriesSchema,
    is_day: seriesSchema,
    precipitation_probability: seriesSchema,
    wind_speed_10m: seriesSchema,
  }),
  daily: z.object({
    time: unixTimesSchema,
    weather_code: seriesSchema,
    temperature_2m_max: seriesSchema,
    temperature_2m_min: seriesSchema,
    precipitation_probability_max: seriesSchema,
    wind_speed_10m_max: seriesSchema,
  }),
});

const HOUR_COUNT = 24;
const DAY_COUNT = 3;

function listVariables(section: z.ZodObject): string {
  return Object.keys(section.shape)
    .filter((name) => name !== 'time')
    .join(',');
}

/** The Open-Meteo parameters that produce the reply that `parseForecastReply` reads. */
export const FORECAST_PARAMETERS = {
  current: listVariables(replySchema.shape.current),
  hourly: listVariables(replySchema.shape.hourly),
  daily: listVariables(replySchema.shape.daily),
  forecast_hours: String(HOUR_COUNT),
  forecast_days: String(DAY_COUNT),
  timezone: 'auto',
  timeformat: 'unixtime',
};

const toIsoString = (unixTime: number) => new Date(unixTime * 1000).toISOString();

/** Throws when `json` is not a forecast. */
export function parseForecastReply(json: string): Forecast {
  const {
    current,
    hourly,
    daily,
    utc_offset_seconds: utcOffsetSeconds,
  } = replySchema.parse(JSON.parse(json));
  return {
    utcOffsetSeconds,
    current: {
      temperature: current.temperature_2m,
      apparentTemperature: current.apparent_temperature,
      weatherCode: current.weather_code,
      isDay: current.is_day !== 0,
      wind: current.wind_speed_10m,
    },
    hourly: hourly.time.slice(0, HOUR_COUNT).map((time, index) => ({
      at: toIsoString(time),
      temperature: hourly.temperature_2m[index] ?? null,
      weatherCode: hourly.weather_code[index] ?? null,
      isDay: hourly.is_day[index] !== 0,
      rainChance: hourly.precipitation_probability[index] ?? null,
      wind: hourly.wind_speed_10m[index] ?? null,
    })),
    daily: daily.time.slice(0, DAY_COUNT).map((time, index) => ({
      // Every day starts at midnight in the reply's one offset, also after a daylight-saving change.
      date: toIsoString(time + utcOffsetSeconds).slice(0, 10),
      weatherCode: daily.weather_code[index] ?? null,
      tempHigh: daily.temperature_2m_max[index] ?? null,
      tempLow: daily.temperature_2m_min[index] ?? null,
      rainChance: daily.precipitation_probability_max[index] ?? null,
      wind: daily.wind_speed_10m_max[index] ?? null,
    })),
  };
}
