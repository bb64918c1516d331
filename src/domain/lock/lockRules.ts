import { z } from 'zod';

export const lockSettingsSchema = z.object({ lockEnabled: z.boolean(), includeHealthInVoice: z.boolean() });
export type LockSettings = z.output<typeof lockSettingsSchema>;

export const DEFAULT_LOCK_SETTINGS: LockSettings = { lockEnabled: false, includeHealthInVoice: false };

/** In force while the stored settings cannot be read. */
export const STRICTEST_LOCK_SETTINGS: LockSettings = { lockEnabled: true, includeHealthInVoice: false };

export const LOCK_TIMEOUT_MINUTES = 5;

export interface ClockReading {
  wallClockMs: number;
  monotonicMs: number;
}

/** The user can set the wall clock back, and the monotonic clock can pause during sleep, so both count. */
export function hasLockTimedOut(leftAt: ClockReading, returnedAt: ClockReading): boolean {
  const wallClockElapsedMs = returnedAt.wallClockMs - leftAt.wallClockMs;
  const elapsedMs = Math.max(wallClockElapsedMs, returnedAt.monotonicMs - leftAt.monotonicMs);
  return wallClockElapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MINUTES * 60_000;
}
