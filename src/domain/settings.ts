import { z } from 'zod';

import { AREA_KEYS, type AreaKey } from './areas/areaKeys';
import { currencySchema } from './records/fieldSchemas';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** What the user has chosen. An absent choice follows the device. */
export const preferencesSchema = z.object({
  language: z.enum(LANGUAGES).optional().catch(undefined),
  units: z.enum(UNIT_SYSTEMS).optional().catch(undefined),
  currency: currencySchema.optional().catch(undefined),
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  areaOrder: z.array(z.string()).catch([]),
  disabledAreas: z.array(z.string()).catch([]),
  isOnboarded: z.boolean().catch(false),
});
export type Preferences = z.output<typeof preferencesSchema>;

/** The device's regional settings. */
export interface Region {
  language: Language;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  currency: string;
  units: UnitSystem;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Settings {
  language: Language;
  units: UnitSystem;
  currency: string;
  theme: Preferences['theme'];
  /** Every area, in the user's order. */
  areaOrder: AreaKey[];
  /** The areas that are switched on, in the user's order. */
  enabledAreas: AreaKey[];
  isOnboarded: boolean;
}

export function resolveSettings(preferences: Preferences, region: Region): Settings {
  const orderedAreas = preferences.areaOrder.flatMap((key) => AREA_KEYS.filter((area) => area === key));
  // An area that the stored order does not know goes last.
  const areaOrder = [...new Set([...orderedAreas, ...AREA_KEYS])];
  return {
    language: preferences.language ?? region.language,
    units: preferences.units ?? region.units,
    currency: preferences.currency ?? region.currency,
    theme: preferences.theme,
    areaOrder,
    enabledAreas: areaOrder.filter((area) => !preferences.disabledAreas.includes(area)),
    isOnboarded: preferences.isOnboarded,
  };
}
