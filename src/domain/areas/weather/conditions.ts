export type WeatherCondition =
  | 'clear'
  | 'partlyCloudy'
  | 'cloudy'
  | 'fog'
  | 'drizzle'
  | 'rain'
  | 'freezingRain'
  | 'snow'
  | 'showers'
  | 'thunderstorm';

const WMO_CODES: [WeatherCondition, number[]][] = [
  ['clear', [0, 1]],
  ['partlyCloudy', [2]],
  ['cloudy', [3]],
  ['fog', [45, 48]],
  ['drizzle', [51, 53, 55]],
  ['rain', [61, 63, 65]],
  ['freezingRain', [56, 57, 66, 67]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['showers', [80, 81, 82]],
  ['thunderstorm', [95, 96, 97, 99]],
];

/** Null when the code is missing or unknown. */
export function getWeatherCondition(weatherCode: number | null): WeatherCondition | null {
  if (weatherCode === null) return null;
  return WMO_CODES.find(([, codes]) => codes.includes(weatherCode))?.[0] ?? null;
}
