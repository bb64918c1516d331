/** In the default order of Today's cards. */
export const AREA_KEYS = [
  'calendar',
  'weather',
  'health',
  'tasks',
  'travel',
  'routines',
  'deliveries',
  'timers',
  'people',
  'money',
  'notes',
  'countdowns',
  'projects',
  'garage',
  'journal',
  'library',
  'content',
  'email',
] as const;

export type AreaKey = (typeof AREA_KEYS)[number];
