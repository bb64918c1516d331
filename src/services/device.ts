// eslint-disable-next-line no-restricted-imports -- A type only: the picker is a native view that is handed in.
import type { ComponentType } from 'react';

import type { Unsubscribe } from '../utils/emitter';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** `inactive` is the app switcher or a system prompt on iOS. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Links {
  /** The `mirador://` link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Hands `url` to another app, such as the dialler. */
  openUrl(url: string): Promise<void>;
}

export interface Haptics {
  playSuccess(): void;
  playSelection(): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  label: string;
  locale: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  onChange(value: Date): void;
  /** The user has finished with the picker. */
  onClose(): void;
}

/** Mounted while a date or time field is open. */
export type DateTimePickerView = ComponentType<DateTimePickerProps>;
