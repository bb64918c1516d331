import type { Instant, LocalDate } from '../../dates/localDate';

// Temperatures are in °C, wind in km/h and rain chance in percent. `weatherCode` is a WMO code.
// The provider may omit any value.

export interface CurrentWeather {
  temperature: number | null;
  apparentTemperature: number | null;
  weatherCode: number | null;
  isDay: boolean;
  wind: number | null;
}

export interface HourlyWeather {
  at: Instant;
  temperature: number | null;
  weatherCode: number | null;
  isDay: boolean;
  rainChance: number | null;
  wind: number | null;
}

export interface DailyWeather {
  date: LocalDate;
  weatherCode: number | null;
  tempHigh: number | null;
  tempLow: number | null;
  rainChance: number | null;
  wind: number | null;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Forecast {
  current: CurrentWeather;
  hourly: HourlyWeather[];
  daily: DailyWeather[];
  /** The offset of the forecast's location at the time of the request. */
  utcOffsetSeconds: number;
}

export interface WeatherSnapshot extends Coordinates, Forecast {
  cityName: string;
  fetchedAt: Instant;
}

export interface WeatherReader {
  /** The cached forecast for the current location, without past hours and days. It never makes a request. */
  getSnapshot(): Promise<WeatherSnapshot | null>;
}
