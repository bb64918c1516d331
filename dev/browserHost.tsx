import AsyncStorage from '@react-native-async-storage/async-storage';
import type initializeSqlite from '@sqlite.org/sqlite-wasm';

import { toClockTime, toDate, toLocalDate } from '../src/domain/dates/localDate';
import type { DateTimePickerProps } from '../src/services/device';
import type { SqlDatabase, SqlValue } from '../src/storage/sqlDatabase';
import { showDevMenu } from './devMenu';
import type { DevHost } from './host';
import { devOptionsSchema, type DevOptions } from './options';
import { simulateFontScale } from './simulateFontScale';

const OPTIONS_KEY = 'dev:options';
const SQLITE_URL = '/sqlite/index.mjs';

/** Query parameters override the stored options and then leave the URL. Naming a scenario starts it afresh. */
function loadOptions(): DevOptions {
  const url = new URL(location.href);
  const parameters = Object.fromEntries(url.searchParams);
  const storedOptions = devOptionsSchema.parse(JSON.parse(localStorage.getItem(OPTIONS_KEY) ?? '{}'));
  const isRestart = 'scenario' in parameters;
  const clock = parameters.now ? { clockOffsetMs: Date.parse(parameters.now) - Date.now() } : {};
  const options = devOptionsSchema.parse({ ...(isRestart ? {} : storedOptions), ...parameters, ...clock });

  // The large scenario lives in memory, so it is seeded again on every load.
  if (isRestart || options.scenario === 'large') localStorage.clear();
  localStorage.setItem(OPTIONS_KEY, JSON.stringify(options));
  [...Object.keys(devOptionsSchema.shape), 'now'].forEach((name) => url.searchParams.delete(name));
  history.replaceState(null, '', url);
  return options;
}

async function openBrowserDatabase(isInMemory: boolean): Promise<SqlDatabase> {
  const module = (await import(/* @metro-ignore */ SQLITE_URL)) as { default: typeof initializeSqlite };
  const { oo1 } = await module.default();
  const database = isInMemory ? new oo1.DB(':memory:') : new oo1.JsStorageDb('local');
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, bind) => void database.exec({ sql, bind }),
    getAllAsync: async <Row,>(sql: string, bind: SqlValue[]) =>
      database.selectObjects(sql, bind.length > 0 ? bind : undefined) as Row[],
  };
}

function BrowserDateTimePicker({ mode, value, label, colorScheme, onChange }: DateTimePickerProps) {
  return (
    <input
      type={mode}
      required
      min={mode === 'date' ? '1800-01-01' : undefined}
      max={mode === 'date' ? '2200-12-31' : undefined}
      aria-label={label}
      defaultValue={mode === 'date' ? toLocalDate(value) : toClockTime(value)}
      onChange={({ target }) => {
        if (!target.validity.valid) return;
        onChange(mode === 'date' ? toDate(target.value, '12:00') : toDate(toLocalDate(value), target.value));
      }}
      style={{
        colorScheme,
        font: '16px Inter_400Regular',
        padding: 14,
        border: 0,
        borderRadius: 16,
        background: '#8881',
      }}
    />
  );
}

export function createHost(): DevHost {
  const options = loadOptions();
  document.documentElement.lang = options.language;
  document.documentElement.classList.toggle('phone-frame', options.frame === 'phone');
  if (options.fontScale > 1) simulateFontScale(options.fontScale);
  showDevMenu(options);
  return {
    options,
    openDatabase: () => openBrowserDatabase(options.scenario === 'large'),
    keyValueStore: AsyncStorage,
    DateTimePicker: BrowserDateTimePicker,
  };
}
