import {
  describeCondition,
  formatMetricValue,
  type WeatherLocalizer,
} from '../../domain/areas/weather/formatWeather';
import type { HourlyWeather } from '../../domain/areas/weather/types';

/** What a screen reader says for an hour or a day, where the screen shows an icon. */
export function describeForecastEntry(
  localizer: WeatherLocalizer,
  { weatherCode, rainChance }: Pick<HourlyWeather, 'weatherCode' | 'rainChance'>,
  ...leadingParts: string[]
): string {
  const value = formatMetricValue(localizer, 'rainChance', rainChance);
  const rain = rainChance ? localizer.t('weather.alerts.rainChance', { value }) : '';
  return [...leadingParts, describeCondition(localizer, weatherCode), rain].filter(Boolean).join(', ');
}
