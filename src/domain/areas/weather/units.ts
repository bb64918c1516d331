import type { UnitSystem } from '../../settings';
import type { WeatherMetric } from './schema';

const KILOMETRES_PER_MILE = 1.609344;

/** From °C, percent or km/h to the user's units. */
export function toDisplayValue(metric: WeatherMetric, value: number, units: UnitSystem): number {
  if (units === 'metric' || metric === 'rainChance') return value;
  return metric === 'wind' ? value / KILOMETRES_PER_MILE : value * 1.8 + 32;
}

export function toStoredValue(metric: WeatherMetric, value: number, units: UnitSystem): number {
  if (units === 'metric' || metric === 'rainChance') return value;
  return metric === 'wind' ? value * KILOMETRES_PER_MILE : (value - 32) / 1.8;
}

export function getUnitSymbol(metric: WeatherMetric, units: UnitSystem): string {
  if (metric === 'rainChance') return '%';
  if (metric === 'wind') return units === 'metric' ? 'km/h' : 'mph';
  return units === 'metric' ? '°C' : '°F';
}
