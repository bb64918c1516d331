import type { Completion } from '../../agenda/agendaItem';
import type { QueryContext } from '../../context';
import { assertNotFuture } from '../../dates/assertNotFuture';
import type { LocalDate } from '../../dates/localDate';
import { deleteRecord, deriveRecordId, putRecord, type RecordChange } from '../../records/changes';
import type { RecordOf } from '../../records/collections';

export type Routine = RecordOf<'routine'>;

function getLogId(routineId: string, date: LocalDate): string {
  return deriveRecordId('routineLog', routineId, date);
}

export function putRoutineLog(routineId: string, date: LocalDate): RecordChange {
  return putRecord('routineLog', getLogId(routineId, date), { routineId, date });
}

/** Marks the routine done on `date`. No changes when that day is already logged or the routine is gone. */
export async function logRoutine(
  { reader, today, t }: QueryContext,
  routineId: string,
  date: LocalDate,
): Promise<RecordChange[]> {
  assertNotFuture(date, today, { field: 'date', userMessage: t('routines.errors.futureDate') });
  const routine = await reader.getRecord('routine', routineId);
  const log = await reader.getRecord('routineLog', getLogId(routineId, date));
  return routine && !log ? [putRoutineLog(routineId, date)] : [];
}

export function unlogRoutine(routineId: string, date: LocalDate): RecordChange[] {
  return [deleteRecord({ collection: 'routineLog', id: getLogId(routineId, date) })];
}

export function getRoutineCompletion(routineId: string, date: LocalDate): Completion {
  return { area: 'routines', id: routineId, date, time: null };
}
