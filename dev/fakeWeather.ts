import type { Coordinates, DailyWeather, Forecast, HourlyWeather } from '../src/domain/areas/weather/types';
import { addDays, toLocalDate } from '../src/domain/dates/localDate';
import { ForecastError, type WeatherSource } from '../src/services/weather/weatherSource';
import { simulateFailure, type DevEnvironment } from './environment';

const HOUR_MS = 3_600_000;
const RETRY_AFTER_MS = 10 * 60_000;

// By hour of the day, from midnight.
const TEMPERATURES = [
  14, 14, 13, 13, 12, 12, 12, 14, 16, 18, 19, 20, 21, 21, 19, 17, 16, 16, 17, 17, 16, 15, 15, 14,
];
const WEATHER_CODES = [0, 0, 0, 0, 0, 0, 1, 1, 2, 2, 2, 2, 3, 3, 61, 63, 63, 80, 3, 2, 2, 2, 1, 0];
const RAIN_CHANCES = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 5, 10, 15, 15, 70, 80, 80, 55, 30, 10, 5, 0, 0, 0];

const DAYS: Omit<DailyWeather, 'date'>[] = [
  { weatherCode: 63, tempHigh: 21, tempLow: 12, rainChance: 80, wind: 24 },
  { weatherCode: 2, tempHigh: 24, tempLow: 12, rainChance: 10, wind: 14 },
  { weatherCode: 0, tempHigh: 28, tempLow: 15, rainChance: 0, wind: 11 },
];

function buildHour(start: Date, now: Date): HourlyWeather {
  const hour = start.getHours();
  const isToday = toLocalDate(start) === toLocalDate(now);
  const weatherCode = WEATHER_CODES[hour] ?? 0;
  return {
    at: start.toISOString(),
    temperature: TEMPERATURES[hour] ?? null,
    weatherCode: isToday ? weatherCode : Math.min(weatherCode, 2),
    isDay: hour >= 7 && hour < 21,
    rainChance: isToday ? (RAIN_CHANCES[hour] ?? null) : 0,
    wind: 12,
  };
}

/** A mild day with rain from 14:00 to 18:00, then two dry ones, in the device's time zone. */
export function buildFakeForecast(now: Date): Forecast {
  const hourStartMs =
    now.getTime() - (now.getMinutes() * 60 + now.getSeconds()) * 1000 - now.getMilliseconds();
  const { temperature, weatherCode, isDay, wind } = buildHour(now, now);
  return {
    utcOffsetSeconds: -now.getTimezoneOffset() * 60,
    current: { temperature, apparentTemperature: temperature && temperature - 1, weatherCode, isDay, wind },
    hourly: Array.from({ length: 24 }, (_, index) => buildHour(new Date(hourStartMs + index * HOUR_MS), now)),
    daily: DAYS.map((day, index) => ({ ...day, date: addDays(toLocalDate(now), index) })),
  };
}

export interface FakeWeather extends WeatherSource {
  requests: Coordinates[];
  /** Replaces values of the forecast's days, from today. */
  dayOverrides: Partial<DailyWeather>[];
}

/** Its own failure modes are `network`, `timeout`, `rateLimit` and `malformedReply`. */
export function createFakeWeather(environment: DevEnvironment): FakeWeather {
  const weather: FakeWeather = {
    requests: [],
    dayOverrides: [],
    async fetch(lat, lon) {
      weather.requests.push({ lat, lon });
      await simulateFailure(environment, 'weather');
      const mode = environment.scenario === 'offline' ? 'network' : environment.failureModes.weather;
      const message = `The fake "weather" is in failure mode "${mode}"`;
      if (mode === 'rateLimit') throw new ForecastError(mode, message, RETRY_AFTER_MS);
      if (mode === 'network' || mode === 'timeout' || mode === 'malformedReply')
        throw new ForecastError(mode, message);

      const forecast = buildFakeForecast(environment.getNow());
      return {
        ...forecast,
        daily: forecast.daily.map((day, index) => ({ ...day, ...weather.dayOverrides[index] })),
      };
    },
  };
  return weather;
}
