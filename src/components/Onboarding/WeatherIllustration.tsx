import type { WeatherSnapshot } from '../../domain/areas/weather/types';
import { toDate } from '../../domain/dates/localDate';
import { useEnvironment } from '../../hooks/useEnvironment';
import { WeatherPanel } from '../Weather/WeatherPanel';

const HOUR_MS = 3_600_000;
/** Temperature in °C and WMO code: a morning that clouds over. */
const HOURS = [
  [18, 1],
  [20, 1],
  [21, 2],
  [21, 3],
  [19, 61],
  [17, 61],
  [16, 3],
] as const;

export function WeatherIllustration() {
  const { t, today } = useEnvironment();
  const now = toDate(today, '10:00');
  const hourly = HOURS.map(([temperature, weatherCode], index) => ({
    at: new Date(now.getTime() + index * HOUR_MS).toISOString(),
    temperature,
    weatherCode,
    isDay: true,
    rainChance: weatherCode === 61 ? 80 : 0,
    wind: 8,
  }));
  const snapshot: WeatherSnapshot = {
    lat: 0,
    lon: 0,
    utcOffsetSeconds: -now.getTimezoneOffset() * 60,
    cityName: t('onboarding.examples.area'),
    current: { temperature: 18, apparentTemperature: 18, weatherCode: 1, isDay: true, wind: 8 },
    hourly,
    daily: [{ date: today, weatherCode: 61, tempHigh: 21, tempLow: 12, rainChance: 80, wind: 8 }],
    fetchedAt: now.toISOString(),
  };
  return <WeatherPanel snapshot={snapshot} now={now} />;
}
