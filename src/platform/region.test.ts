import { getCalendars, getLocales } from 'expo-localization';

import { getDeviceRegion } from './region';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

const SPAIN = { languageCode: 'es', regionCode: 'ES', currencyCode: 'EUR', measurementSystem: 'metric' };

function readRegion(locales, calendar = {}) {
  getLocales.mockReturnValue(locales.map((locale) => ({ ...SPAIN, ...locale })));
  getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2, ...calendar }]);
  return getDeviceRegion();
}

test.each([
  [['ca', 'es', 'en'], 'es'],
  [['en', 'es'], 'en'],
  [['fr'], 'en'],
])('for the preferred languages %j chooses %s', (languageCodes, expectedLanguage) => {
  expect(readRegion(languageCodes.map((languageCode) => ({ languageCode }))).language).toBe(expectedLanguage);
});

test.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  ['metric', 'metric'],
])('maps the measurement system %s to %s units', (measurementSystem, expectedUnits) => {
  expect(readRegion([{ measurementSystem }]).units).toBe(expectedUnits);
});

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
])("maps the library's first weekday %d to %d", (firstWeekday, expectedWeekday) => {
  expect(readRegion([{}], { firstWeekday }).firstWeekday).toBe(expectedWeekday);
});

test('falls back to the United States for a locale without a region', () => {
  expect(readRegion([{ regionCode: null, currencyCode: null }])).toMatchObject({
    countryCode: 'US',
    currency: 'USD',
  });
});
