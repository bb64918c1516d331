import type { Localizer } from '../../records/defineCollection';
import type { Settings } from '../../settings';
import { getWeatherCondition } from './conditions';
import { findNextRainHour, getLocationTime, isRainLikely } from './forecast';
import type { WeatherMetric } from './schema';
import type { WeatherSnapshot } from './types';
import { getUnitSymbol, toDisplayValue } from './units';

/** A `QueryContext`, or the result of `useEnvironment`. */
export interface WeatherLocalizer extends Localizer {
  settings: Pick<Settings, 'units'>;
}

const MISSING_VALUE = '–';

function formatDisplayValue(
  { formatter, settings }: WeatherLocalizer,
  metric: WeatherMetric,
  value: number,
  fractionDigits = 0,
): string {
  const rounded = Number(toDisplayValue(metric, value, settings.units).toFixed(fractionDigits));
  // Adding 0 turns negative zero into zero: −0.3 °C would read "-0°".
  return formatter.formatNumber(rounded + 0, fractionDigits);
}

/** "18°" or "64°". */
export function formatTemperature(localizer: WeatherLocalizer, celsius: number | null): string {
  return celsius === null ? MISSING_VALUE : `${formatDisplayValue(localizer, 'tempHigh', celsius)}°`;
}

/** With its unit: "21 °C", "80%" or "12 mph". `value` is in °C, percent or km/h. */
export function formatMetricValue(
  localizer: WeatherLocalizer,
  metric: WeatherMetric,
  value: number | null,
  fractionDigits = 0,
): string {
  if (value === null) return MISSING_VALUE;
  const number = formatDisplayValue(localizer, metric, value, fractionDigits);
  if (metric === 'rainChance') return localizer.t('weather.percent', { number });
  return `${number}\u00a0${getUnitSymbol(metric, localizer.settings.units)}`;
}

/** "Partly cloudy", or an empty string for an unknown code. */
export function describeCondition({ t }: Localizer, weatherCode: number | null): string {
  const condition = getWeatherCondition(weatherCode);
  return condition ? t(`weather.conditions.${condition}`) : '';
}

/** "High 21° · Low 12°", or an empty string once the forecast has run out. */
export function describeTemperatureRange(
  localizer: WeatherLocalizer,
  { daily: [day] }: WeatherSnapshot,
): string {
  if (!day) return '';
  return localizer.t('weather.highAndLow', {
    high: formatTemperature(localizer, day.tempHigh),
    low: formatTemperature(localizer, day.tempLow),
  });
}

/** "Rain from 14:00", "Rain until 17:00", or the current condition when the rest of today is dry. */
export function describeOutlook(localizer: Localizer, snapshot: WeatherSnapshot): string {
  const { t, formatter } = localizer;
  if (snapshot.hourly.length === 0) return t('weather.outlook.outdated');
  const rainHour = findNextRainHour(snapshot);
  if (!rainHour) return describeCondition(localizer, snapshot.current.weatherCode);

  const type = getWeatherCondition(rainHour.weatherCode) === 'snow' ? 'snow' : 'rain';
  const hasStarted = rainHour === snapshot.hourly[0];
  const changeHour = hasStarted ? snapshot.hourly.find((hour) => !isRainLikely(hour)) : rainHour;
  if (!changeHour) return t(`weather.conditions.${type}`);
  const time = formatter.formatTime(getLocationTime(snapshot, changeHour));
  return t(`weather.outlook.${type}${hasStarted ? 'Until' : 'From'}`, { time });
}
