import { z } from 'zod';

import { LANGUAGES, THEME_PREFERENCES, type Region } from '../src/domain/settings';

export const SCENARIOS = ['sample', 'fresh', 'empty', 'large', 'offline', 'denied', 'unsupported'] as const;
export type Scenario = (typeof SCENARIOS)[number];

export const REGIONS = {
  US: { countryCode: 'US', currency: 'USD', units: 'imperial', uses24HourClock: false, firstWeekday: 0 },
  IE: { countryCode: 'IE', currency: 'EUR', units: 'metric', uses24HourClock: true, firstWeekday: 1 },
  ES: { countryCode: 'ES', currency: 'EUR', units: 'metric', uses24HourClock: true, firstWeekday: 1 },
} satisfies Record<string, Omit<Region, 'language'>>;

/** The query parameters of the preview. */
export const devOptionsSchema = z.object({
  scenario: z.enum(SCENARIOS).catch('sample'),
  language: z.enum(LANGUAGES).catch('en'),
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  /** Defaults to ES for Spanish and to US otherwise. */
  region: z.enum(['US', 'IE', 'ES']).optional().catch(undefined),
  /** Failure modes of the fakes, as in `weather:error,calendar:hang`. */
  fail: z.string().catch(''),
  /** `full` uses the whole browser window, for the tablet layout. `tv` opens the TV app. */
  frame: z.enum(['phone', 'full', 'tv']).catch('phone'),
  /** 2 imitates a text size of 200%. */
  fontScale: z.coerce.number().min(1).max(3).catch(1),
  /** Set by `?now=`. */
  clockOffsetMs: z.number().catch(0),
});
export type DevOptions = z.output<typeof devOptionsSchema>;
