import type { Completion } from '../domain/agenda/agendaItem';
import { areaQueries } from '../domain/areas/areaQueries';
import { setReminderCompleted } from './calendar/reminders';
import type { Runtime } from './runtime';

export type Undo = () => Promise<unknown>;

/** Checks off one occurrence from any surface. Applying it twice is the same as applying it once. */
export async function applyCompletion(runtime: Runtime, completion: Completion): Promise<Undo> {
  // Reminders belong to the device, so they are not records.
  if (completion.area === 'calendar') {
    await setReminderCompleted(runtime, completion, true);
    return () => setReminderCompleted(runtime, completion, false);
  }
  const inverseChanges = await runtime.commitChanges(
    (context) => areaQueries[completion.area].completeItem?.(context, completion) ?? [],
  );
  return () => runtime.commitChanges(inverseChanges);
}
