import { toClockTime, toLocalDate, type ClockTime, type LocalDate } from '../../dates/localDate';
import type { Coordinates, CurrentWeather, HourlyWeather, WeatherSnapshot } from './types';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const LIKELY_RAIN_CHANCE = 50;

/** One decimal is about 10 km. No finer position is stored or sent. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 10) / 10, lon: Math.round(lon * 10) / 10 };
}

/**
 * A date whose local fields read as the clock at the forecast's location. In the device's own zone
 * the shift is zero, so the hours follow a daylight-saving change that the single offset cannot.
 */
function shiftToLocation({ utcOffsetSeconds, fetchedAt }: WeatherSnapshot, instant: Date): Date {
  const shiftMs = utcOffsetSeconds * 1000 + new Date(fetchedAt).getTimezoneOffset() * MINUTE_MS;
  return new Date(instant.getTime() + shiftMs);
}

function getLocationDate(snapshot: WeatherSnapshot, instant: Date): LocalDate {
  return toLocalDate(shiftToLocation(snapshot, instant));
}

export function getLocationTime(snapshot: WeatherSnapshot, { at }: HourlyWeather): ClockTime {
  return toClockTime(shiftToLocation(snapshot, new Date(at)));
}

function estimateCurrentWeather(hour: HourlyWeather | undefined): CurrentWeather {
  return {
    temperature: hour?.temperature ?? null,
    apparentTemperature: null,
    weatherCode: hour?.weatherCode ?? null,
    isDay: hour?.isDay ?? true,
    wind: hour?.wind ?? null,
  };
}

/** Drops past hours and days. After an hour, the forecast for this hour replaces the observed conditions. */
export function advanceSnapshot(snapshot: WeatherSnapshot, now: Date): WeatherSnapshot {
  const hourly = snapshot.hourly.filter(({ at }) => Date.parse(at) + HOUR_MS > now.getTime());
  const locationDate = getLocationDate(snapshot, now);
  const isRecent = now.getTime() - Date.parse(snapshot.fetchedAt) < HOUR_MS;
  return {
    ...snapshot,
    current: isRecent ? snapshot.current : estimateCurrentWeather(hourly[0]),
    hourly,
    daily: snapshot.daily.filter(({ date }) => date >= locationDate),
  };
}

export function isRainLikely({ rainChance }: Pick<HourlyWeather, 'rainChance'>): boolean {
  return rainChance !== null && rainChance >= LIKELY_RAIN_CHANCE;
}

/** The first hour left today in which rain or snow is likely. `snapshot` has been advanced to now. */
export function findNextRainHour(snapshot: WeatherSnapshot): HourlyWeather | undefined {
  const today = snapshot.daily[0]?.date;
  return snapshot.hourly.find(
    (hour) => isRainLikely(hour) && getLocationDate(snapshot, new Date(hour.at)) === today,
  );
}
