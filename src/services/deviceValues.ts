import type { z } from 'zod';

import { createEmitter, type Unsubscribe } from '../utils/emitter';
import type { KeyValueStore } from './device';

const KEY_PREFIX = 'mirador:';

/** A setting, cache or draft that stays on this device and never syncs. */
export interface DeviceValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function defineDeviceValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): DeviceValue<Value> {
  return { key: KEY_PREFIX + key, schema, defaultValue };
}

export interface DeviceValues {
  /** Returns the same object until the value changes. A value that fails its schema reads as the default. */
  get<Value>(definition: DeviceValue<Value>): Value;
  /** Takes effect at once, and resolves when the value is stored. */
  set<Value>(definition: DeviceValue<Value>, value: Value): Promise<void>;
  /** Removes every value except those in `keptValues`. */
  clear(keptValues?: readonly { key: string }[]): Promise<void>;
  /** `listener` receives the key of the value that changed. */
  subscribe(listener: (key: string) => void): Unsubscribe;
}

function parseValue<Value>(
  { schema, defaultValue }: DeviceValue<Value>,
  json: string | null | undefined,
): Value {
  if (!json) return defaultValue;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return defaultValue;
  }
}

/** Reads the store once, so that every later read is synchronous. */
export async function loadDeviceValues(store: KeyValueStore): Promise<DeviceValues> {
  const listKeys = async () => (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const initialJson = new Map(await store.multiGet(await listKeys()));
  const values = new Map<string, unknown>();
  const changes = createEmitter<string>();

  return {
    get<Value>(definition: DeviceValue<Value>) {
      const { key } = definition;
      if (!values.has(key)) values.set(key, parseValue(definition, initialJson.get(key)));
      return values.get(key) as Value;
    },
    async set({ key }, value) {
      values.set(key, value);
      changes.emit(key);
      await store.setItem(key, JSON.stringify(value));
    },
    async clear(keptValues = []) {
      const keys = (await listKeys()).filter((key) => !keptValues.some((kept) => kept.key === key));
      await store.multiRemove(keys);
      for (const key of keys) {
        initialJson.delete(key);
        values.delete(key);
      }
      keys.forEach(changes.emit);
    },
    subscribe: changes.subscribe,
  };
}
