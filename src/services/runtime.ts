import { Mutex } from 'async-mutex';

import type { Command, CommandContext, DeviceSources } from '../domain/context';
import { toLocalDate } from '../domain/dates/localDate';
import type { RecordChange } from '../domain/records/changes';
import { resolveSettings } from '../domain/settings';
import { openLocalRepository, type LocalRepository } from '../storage/localRepository';
import { createEmitter, type Emitter } from '../utils/emitter';
import { memoizeByKey } from '../utils/memoize';
import type { ProgressListener } from '../utils/progress';
import { createCalendarReader } from './calendar/calendarReader';
import { writeChanges } from './commitChanges';
import { describeLocalWrite, type DataChange } from './dataChange';
import { loadDeviceValues, type DeviceValues } from './deviceValues';
import { createHealthReader } from './health/healthReader';
import { createLocalizer } from './localization';
import { createMailReader } from './mail/mailReader';
import { preferencesValue } from './preferences';
import type { Services } from './services';
import { createWeatherReader } from './weather/weatherReader';

/** The running app without its screens. Background tasks, widgets, tools and tests use it too. */
export interface Runtime {
  services: Services;
  repository: LocalRepository;
  deviceValues: DeviceValues;
  dataChanges: Emitter<DataChange>;
  /** Held by every writer, so that a command's reads are still true when its changes are written. */
  writeLock: Mutex;
  /** A snapshot of the clock and the settings, with access to the data. */
  createContext(): CommandContext;
  /**
   * The one write path for local edits. Resolves to the changes that undo the commit.
   * Rejects, with nothing written, when `onProgress` throws.
   */
  commitChanges(
    command: Command | readonly RecordChange[],
    onProgress?: ProgressListener,
  ): Promise<RecordChange[]>;
}

export type SourceDependencies = Pick<Runtime, 'services' | 'deviceValues'>;

export async function openRuntime(services: Services): Promise<Runtime> {
  const [repository, deviceValues] = await Promise.all([
    services.openDatabase().then(openLocalRepository),
    loadDeviceValues(services.keyValueStore),
  ]);
  const dataChanges = createEmitter<DataChange>();
  const writeLock = new Mutex();
  const region = services.getRegion();
  const sources: DeviceSources = {
    calendar: createCalendarReader({ services, deviceValues }),
    health: createHealthReader({ services, deviceValues }),
    mail: createMailReader({ services, deviceValues }),
    weather: createWeatherReader({ services, deviceValues }),
  };
  const localizersByDate = memoizeByKey((today: string) =>
    memoizeByKey((language: typeof region.language) => createLocalizer(language, region, today)),
  );

  function createContext(): CommandContext {
    const now = services.getNow();
    const today = toLocalDate(now);
    const settings = resolveSettings(deviceValues.get(preferencesValue), region);
    return {
      ...localizersByDate(today)(settings.language),
      reader: repository.reader,
      search: repository.search,
      sources,
      settings,
      now,
      today,
      firstWeekday: region.firstWeekday,
      createId: services.createId,
    };
  }

  async function commitChanges(
    command: Command | readonly RecordChange[],
    onProgress?: ProgressListener,
  ): Promise<RecordChange[]> {
    const { records, inverseChanges } = await writeLock.runExclusive(async () => {
      const changes = typeof command === 'function' ? await command(createContext()) : command;
      return writeChanges(repository, changes, services.getNow(), onProgress);
    });
    if (records.length > 0) dataChanges.emit(describeLocalWrite(records));
    return inverseChanges;
  }

  return { services, repository, deviceValues, dataChanges, writeLock, createContext, commitChanges };
}
