import type { WeatherCondition } from '../domain/areas/weather/conditions';
import type { WeatherMetric } from '../domain/areas/weather/schema';
import type { IconName } from './icons';
import type { ColorScheme } from './palettes';

/** The same in both themes. White text has a contrast of at least 4.5:1 on every stop. */
export const skyGradients = {
  day: ['#1565b6', '#2b74c2'],
  night: ['#16234a', '#30426f'],
} as const;

export const SKY_SEPARATOR_COLOR = 'rgba(255, 255, 255, 0.28)';

export const temperatureGradient = ['#38bdf8', '#fbbf24'] as const;

/** For condition icons on a card. */
export const conditionColors: Record<ColorScheme, { sun: string; cloud: string; water: string }> = {
  light: { sun: '#e08a00', cloud: '#8593a6', water: '#0284c7' },
  dark: { sun: '#fbbf24', cloud: '#b6c2d2', water: '#38bdf8' },
};

interface ConditionIcon {
  day: IconName;
  night?: IconName;
  color: keyof (typeof conditionColors)['light'];
}

export const conditionIcons: Record<WeatherCondition, ConditionIcon> = {
  clear: { day: 'sunny', night: 'moon', color: 'sun' },
  partlyCloudy: { day: 'partly-sunny', night: 'cloudy-night', color: 'cloud' },
  cloudy: { day: 'cloud', color: 'cloud' },
  fog: { day: 'reorder-four', color: 'cloud' },
  drizzle: { day: 'rainy', color: 'water' },
  rain: { day: 'rainy', color: 'water' },
  freezingRain: { day: 'rainy', color: 'water' },
  snow: { day: 'snow', color: 'water' },
  showers: { day: 'rainy', color: 'water' },
  thunderstorm: { day: 'thunderstorm', color: 'water' },
};

export const metricIcons: Record<WeatherMetric, IconName> = {
  tempHigh: 'thermometer-outline',
  tempLow: 'snow-outline',
  rainChance: 'rainy-outline',
  wind: 'flag-outline',
};
