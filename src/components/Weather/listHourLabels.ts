import { getLocationTime } from '../../domain/areas/weather/forecast';
import { formatTemperature, type WeatherLocalizer } from '../../domain/areas/weather/formatWeather';
import type { WeatherSnapshot } from '../../domain/areas/weather/types';

/** The hours with their text. The first one is "Now" and repeats the current conditions. */
export function listHourLabels(localizer: WeatherLocalizer, snapshot: WeatherSnapshot) {
  return snapshot.hourly.map((hour, index) => {
    const { temperature, weatherCode, isDay } = index === 0 ? snapshot.current : hour;
    return {
      at: hour.at,
      rainChance: hour.rainChance,
      weatherCode,
      isDay,
      label:
        index === 0
          ? localizer.t('weather.now')
          : localizer.formatter.formatHour(getLocationTime(snapshot, hour)),
      temperature: formatTemperature(localizer, temperature),
    };
  });
}
