import { hasLockTimedOut } from './lockRules';

test.each([
  ['just under 5 minutes', 299_999, 299_999, false],
  ['5 minutes', 300_000, 300_000, true],
  ['an hour asleep', 3_600_000, 1000, true],
  ['the clock set back', -1, 1000, true],
  ['an hour, with the clock set back by 59 minutes', 60_000, 3_600_000, true],
])('%s', (_, wallClockMs, monotonicMs, expected) => {
  expect(hasLockTimedOut({ wallClockMs: 0, monotonicMs: 0 }, { wallClockMs, monotonicMs })).toBe(expected);
});
