import { createTestRuntime } from '../../../../test/createTestRuntime';
import { putRecord } from '../../records/changes';
import { countDaysLeft, findFeaturedCountdown } from './queries';

const putCountdown = (targetDate) => putRecord('countdown', targetDate, { title: 'Countdown', targetDate });

test.each([
  ['2027-01-12', 0],
  ['2027-01-13', 1],
  ['2027-01-02', -10],
])('counts the days from 12 January to %s as %i', (targetDate, expectedDayCount) => {
  expect(countDaysLeft({ targetDate }, '2027-01-12')).toBe(expectedDayCount);
});

test.each(['America/New_York', 'Europe/Madrid'])(
  'counts whole days across the daylight-saving change in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    expect(countDaysLeft({ targetDate: '2027-04-01' }, '2027-03-01')).toBe(31);
  },
);

test.each([
  [['2027-01-11', '2027-05-01', '2027-03-01'], '2027-03-01'],
  [['2026-01-11', '2027-01-11'], '2027-01-11'],
])('features, out of %j, the countdown to %s', async (targetDates, expectedDate) => {
  const { context } = await createTestRuntime({ records: targetDates.map(putCountdown) });
  expect((await findFeaturedCountdown(context)).targetDate).toBe(expectedDate);
});
