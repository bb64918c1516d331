import { REGIONS } from '../../../dev/options';
import { createLocalizer } from '../../services/localization';

const TODAY = '2027-06-08';
const formatters = {
  'en-US': createLocalizer('en', REGIONS.US, TODAY).formatter,
  'en-IE': createLocalizer('en', REGIONS.IE, TODAY).formatter,
  'es-ES': createLocalizer('es', REGIONS.ES, TODAY).formatter,
};

// Intl separates a number from its unit with a no-break space.
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
  ['en-US', '2027-06-09', 'Tomorrow'],
  ['en-US', '2027-06-14', 'Monday'],
  ['en-US', '2027-06-15', 'June 15'],
  ['en-IE', '2028-01-05', '5 Jan 2028'],
  ['es-ES', '2027-06-11', 'Viernes'],
])('in %s names %s "%s"', (locale, date, expected) => {
  expect(formatters[locale].formatDay(date)).toBe(expected);
});

test.each([
  ['en-US', '2027-06-11', 'on Friday'],
  ['es-ES', '2027-06-11', 'el viernes'],
  ['es-ES', '2027-06-07', 'ayer'],
])('in %s puts %s after a verb as "%s"', (locale, date, expected) => {
  expect(formatters[locale].formatOnDay(date)).toBe(expected);
});

test.each([
  ['en-US', '2027-06-14', 'June 8–14'],
  ['es-ES', '2027-06-14', '8–14 de junio'],
  ['en-IE', '2027-07-07', '8 Jun – 7 Jul'],
])('in %s writes the range to %s as "%s"', (locale, to, expected) => {
  expect(formatters[locale].formatDateRange({ from: TODAY, to })).toBe(expected);
});

test.each([
  ['en-US', '5:00 PM'],
  ['es-ES', '17:00'],
])('in %s writes 17:00 as "%s"', (locale, expected) => {
  expect(normalizeSpaces(formatters[locale].formatTime('17:00'))).toBe(expected);
});

test('keeps a date on its day after the device moves east', () => {
  formatters['en-IE'].formatDate('2027-07-01', 'long');
  setTimeZone('Pacific/Auckland');
  expect(formatters['en-IE'].formatDate('2027-07-01', 'long')).toBe('1 July');
});

test('writes money in the notation of the region', () => {
  expect(normalizeSpaces(formatters['es-ES'].formatMoney({ amountMinor: 41_200, currency: 'EUR' }))).toBe(
    '412,00 €',
  );
});
