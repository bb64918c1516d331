import type { CalendarReader } from './areas/calendar/types';
import type { MailReader } from './areas/email/types';
import type { HealthReader } from './areas/health/types';
import type { WeatherReader } from './areas/weather/types';
import type { LocalDate } from './dates/localDate';
import type { RecordChange } from './records/changes';
import type { Localizer } from './records/defineCollection';
import type { RecordReader } from './records/recordReader';
import type { SearchReader } from './search/searchReader';
import type { Settings } from './settings';

/** Data that is read live and never stored as records. Without permission, each reads as empty. */
export interface DeviceSources {
  calendar: CalendarReader;
  health: HealthReader;
  mail: MailReader;
  weather: WeatherReader;
}

/** Everything that a domain function may know about the outside world. */
export interface QueryContext extends Localizer {
  reader: RecordReader;
  search: SearchReader;
  sources: DeviceSources;
  settings: Settings;
  now: Date;
  today: LocalDate;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface CommandContext extends QueryContext {
  createId(): string;
}

/** Validates and returns the changes to write, or throws `CommandError`. It sets a state and never toggles. */
export type Command = (context: CommandContext) => RecordChange[] | Promise<RecordChange[]>;
