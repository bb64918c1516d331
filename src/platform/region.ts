import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { LANGUAGES, type Region } from '../domain/settings';

export function getDeviceRegion(): Region {
  const locales = getLocales();
  const [{ regionCode, currencyCode, measurementSystem }] = locales;
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  const [language = 'en'] = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  );
  return {
    language,
    countryCode: regionCode ?? 'US',
    currency: currencyCode ?? 'USD',
    units: measurementSystem === 'us' ? 'imperial' : 'metric',
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
