import { createDeviceClock } from './clock';

const START_MS = Date.parse('2027-01-12T15:00:00Z');
const HERMES_CACHE_SIZE = 32;

/** The distinct years whose UTC offset `getNow` reads, `elapsedMs` after the clock was created. */
function countProbedYears(elapsedMs) {
  const readClock = jest.spyOn(Date, 'now').mockReturnValue(START_MS);
  const getNow = createDeviceClock();
  const readOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  readClock.mockReturnValue(START_MS + elapsedMs);
  getNow();
  return new Set(readOffset.mock.contexts.map((date) => date.getUTCFullYear())).size;
}

afterEach(() => jest.restoreAllMocks());

test('returns the system time', () => {
  jest.spyOn(Date, 'now').mockReturnValue(START_MS);
  expect(createDeviceClock()().toISOString()).toBe('2027-01-12T15:00:00.000Z');
});

test.each([1000, -3_600_000])(
  "evicts Hermes' cached UTC offsets after the clock moves by %d ms",
  (elapsedMs) => {
    expect(countProbedYears(elapsedMs)).toBeGreaterThan(HERMES_CACHE_SIZE);
  },
);

test('keeps the cached UTC offsets within one second', () => {
  expect(countProbedYears(999)).toBe(0);
});
