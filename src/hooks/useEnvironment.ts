import { createContext, useContext } from 'react';

import type { QueryContext } from '../domain/context';
import type { LocalDate } from '../domain/dates/localDate';
import type { Formatter } from '../domain/format/formatter';
import type { Preferences, Settings } from '../domain/settings';
import { preferencesValue } from '../services/preferences';
import { useDeviceValue } from './useDeviceValue';

/** What screens render with. It changes at midnight and when the user changes a setting. */
export type Environment = Pick<QueryContext, 'settings' | 'today' | 'formatter' | 't' | 'firstWeekday'>;

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = useContext(EnvironmentContext);
  if (!environment) throw new Error('useEnvironment requires an EnvironmentContext provider');
  return environment;
}

export function useToday(): LocalDate {
  return useEnvironment().today;
}

export function useFormatter(): Formatter {
  return useEnvironment().formatter;
}

export function useSettings(): Settings {
  return useEnvironment().settings;
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const [preferences, setPreferences] = useDeviceValue(preferencesValue);
  return (changes) => setPreferences({ ...preferences, ...changes });
}
