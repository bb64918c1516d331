import type { CommandContext } from '../../context';
import { CommandError } from '../../errors';
import { putRecord, type RecordChange } from '../../records/changes';
import type { RecordOf } from '../../records/collections';
import type { UnitSystem } from '../../settings';
import { formatMetricValue, type WeatherLocalizer } from './formatWeather';
import type { WeatherMetric, WeatherRuleFields } from './schema';
import type { DailyWeather } from './types';
import { toDisplayValue, toStoredValue } from './units';

export type WeatherRule = RecordOf<'weatherRule'>;

/** In °C, percent and km/h. */
const THRESHOLD_LIMITS: Record<WeatherMetric, { minimum: number; maximum: number }> = {
  tempHigh: { minimum: -60, maximum: 60 },
  tempLow: { minimum: -60, maximum: 60 },
  rainChance: { minimum: 0, maximum: 100 },
  wind: { minimum: 0, maximum: 250 },
};

const SUGGESTED_THRESHOLDS: Record<WeatherMetric, Record<UnitSystem, number>> = {
  tempHigh: { metric: 32, imperial: 90 },
  tempLow: { metric: 0, imperial: 32 },
  rainChance: { metric: 60, imperial: 60 },
  wind: { metric: 40, imperial: 25 },
};

/** What a new rule starts from, in the user's units. */
export function getSuggestedRule(metric: WeatherMetric, units: UnitSystem): WeatherRuleFields {
  return { metric, op: metric === 'tempLow' ? '<' : '>', value: SUGGESTED_THRESHOLDS[metric][units] };
}

export function toDisplayRule(
  { metric, op, value }: WeatherRuleFields,
  units: UnitSystem,
): WeatherRuleFields {
  return { metric, op, value: Number(toDisplayValue(metric, value, units).toFixed(1)) };
}

/** An unedited threshold keeps the exact value of `previousRule`, which the display has rounded. */
export function toStoredRule(
  { metric, op, value }: WeatherRuleFields,
  units: UnitSystem,
  previousRule?: WeatherRuleFields,
): WeatherRuleFields {
  const isUnedited = previousRule?.metric === metric && toDisplayRule(previousRule, units).value === value;
  return { metric, op, value: isUnedited ? previousRule.value : toStoredValue(metric, value, units) };
}

/** `fields.value` is in °C, percent or km/h. */
export function saveWeatherRule(
  context: CommandContext,
  id: string,
  fields: WeatherRuleFields,
): RecordChange[] {
  const { metric, value } = fields;
  const { minimum, maximum } = THRESHOLD_LIMITS[metric];
  if (value < minimum || value > maximum) {
    throw new CommandError(`value (${value}) of ${metric} must be between ${minimum} and ${maximum}`, {
      field: 'value',
      userMessage: context.t('weather.rules.outOfRange', {
        minimum: formatMetricValue(context, metric, minimum),
        maximum: formatMetricValue(context, metric, maximum),
      }),
    });
  }
  return [putRecord('weatherRule', id, fields)];
}

export function isRuleTriggered({ metric, op, value }: WeatherRuleFields, day: DailyWeather): boolean {
  const forecastValue = day[metric];
  if (forecastValue === null) return false;
  return op === '>' ? forecastValue > value : forecastValue < value;
}

export function getDirection(op: WeatherRuleFields['op']): 'above' | 'below' {
  return op === '>' ? 'above' : 'below';
}

function formatThreshold(localizer: WeatherLocalizer, { metric, value }: WeatherRuleFields): string {
  return formatMetricValue(localizer, metric, value, 1);
}

/** "Chance of rain above 60%". */
export function describeRule(localizer: WeatherLocalizer, rule: WeatherRuleFields): string {
  return localizer.t(`weather.rules.${getDirection(rule.op)}`, {
    metric: localizer.t(`weather.metrics.${rule.metric}`),
    threshold: formatThreshold(localizer, rule),
  });
}

/** "80% chance of rain" and "Above your 60% alert". */
export function describeAlert(localizer: WeatherLocalizer, rule: WeatherRuleFields, day: DailyWeather) {
  const threshold = formatThreshold(localizer, rule);
  const formatValue = (fractionDigits: number) =>
    formatMetricValue(localizer, rule.metric, day[rule.metric], fractionDigits);
  // 30.2 against a threshold of 30 needs its decimal, or the alert would look mistaken.
  const value = formatValue(0) === threshold ? formatValue(1) : formatValue(0);
  return {
    title: localizer.t(`weather.alerts.${rule.metric}`, { value }),
    reason: localizer.t(`weather.alerts.${getDirection(rule.op)}`, { threshold }),
  };
}
