import { CommandError } from '../../domain/errors';
import { applyTimeout } from '../../utils/timeout';
import { describeSourceChange } from '../dataChange';
import { SOURCE_TIMEOUT_MS } from '../readSource';
import type { Runtime } from '../runtime';
import type { CalendarSource } from './calendarSource';

/** Runs `write` and reloads whatever shows calendar data. A refusal or a timeout becomes a `CommandError`. */
export async function writeCalendar<Result>(
  { services, dataChanges, createContext }: Runtime,
  write: (calendar: CalendarSource) => Promise<Result>,
): Promise<Result> {
  try {
    return await applyTimeout(write(services.calendar), SOURCE_TIMEOUT_MS);
  } catch (error) {
    throw new CommandError(`The calendar write failed: ${String(error)}`, {
      userMessage: createContext().t('calendar.errors.writeFailed'),
    });
  } finally {
    dataChanges.emit(describeSourceChange('calendar'));
  }
}
