import { getHorizonRange } from './horizon';
import { addDays, countDaysBetween, getWeekRange, listDates } from './localDate';
import { findOccurrence, listOccurrences } from './recurrence';

describe.each(['America/New_York', 'Europe/Madrid', 'Pacific/Auckland', 'America/Santiago'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test('clamps a monthly rule anchored on day 31 and returns to day 31', () => {
      const dates = listOccurrences('2027-01-31', 'monthly', { from: '2027-02-01', to: '2027-04-30' });
      expect(dates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
    });

    test('returns a yearly rule anchored on 29 February to that day in a leap year', () => {
      const dates = listOccurrences('2024-02-29', 'yearly', { from: '2027-01-01', to: '2028-12-31' });
      expect(dates).toEqual(['2027-02-28', '2028-02-29']);
    });

    test('keeps the weekday of a weekly rule across daylight-saving changes', () => {
      expect(findOccurrence('2027-01-12', 'weekly', '2027-06-02')).toBe('2027-06-08');
    });

    test('skips the weekend for a weekdays rule', () => {
      expect(findOccurrence('2027-01-12', 'weekdays', '2027-01-16')).toBe('2027-01-18');
    });

    test('counts whole days from the first date of the year to each later one', () => {
      const dayCounts = listDates({ from: '2027-01-01', to: '2027-12-31' }).map((date) =>
        countDaysBetween('2027-01-01', date),
      );
      expect(dayCounts).toEqual(Array.from({ length: 365 }, (_, index) => index));
    });

    test('adds days across a daylight-saving change', () => {
      expect(addDays('2027-03-01', 40)).toBe('2027-04-10');
    });
  },
);

test.each([
  ['today', '2027-01-12'],
  ['week', '2027-01-18'],
  ['month', '2027-02-10'],
  ['year', '2028-01-11'],
])('ends the %s horizon on %s', (horizon, expectedEnd) => {
  expect(getHorizonRange(horizon, '2027-01-12')).toEqual({ from: '2027-01-12', to: expectedEnd });
});

test.each([
  [0, '2027-01-10'],
  [1, '2027-01-11'],
])('starts the week on weekday %i', (firstWeekday, expectedStart) => {
  expect(getWeekRange('2027-01-12', firstWeekday).from).toBe(expectedStart);
});
