const MIN_REFRESH_INTERVAL_MS = 1000;

// Twice the 32 entries of Hermes' offset cache, and inside the range that it does not map to other years.
const FIRST_PROBE_YEAR = 1972;
const PROBE_YEAR_COUNT = 64;

/**
 * Hermes caches the UTC offset, and React Native does not reset that cache when the time zone changes.
 * Only a cache miss reads the system's zone again, so this reads more distant dates than the cache holds.
 */
function refreshTimeZone(): void {
  for (let index = 0; index < PROBE_YEAR_COUNT; index += 1) {
    new Date(Date.UTC(FIRST_PROBE_YEAR + index, 0)).getTimezoneOffset();
  }
}

/** Returns `getNow`. After a call to it, every `Date` reads in the device's current time zone. */
export function createDeviceClock(): () => Date {
  let refreshedAtMs = Date.now();
  return () => {
    const nowMs = Date.now();
    // The user can set the clock back.
    if (Math.abs(nowMs - refreshedAtMs) >= MIN_REFRESH_INTERVAL_MS) {
      refreshedAtMs = nowMs;
      refreshTimeZone();
    }
    return new Date(nowMs);
  };
}
