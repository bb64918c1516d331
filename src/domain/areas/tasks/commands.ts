import type { Completion } from '../../agenda/agendaItem';
import type { CommandContext } from '../../context';
import { addDays, getLaterDate, type LocalDate } from '../../dates/localDate';
import { findOccurrence } from '../../dates/recurrence';
import { patchRecord, putRecord, type RecordChange } from '../../records/changes';
import type { InputOf, RecordOf } from '../../records/collections';

export type Task = RecordOf<'task'>;

/** Creates or edits a task. A new date or rule restarts the repetition from the due date. */
export async function saveTask(
  { reader }: CommandContext,
  id: string,
  fields: InputOf<'task'>,
): Promise<RecordChange[]> {
  const previous = await reader.getRecord('task', id);
  const isSameSchedule = previous?.dueDate === fields.dueDate && previous?.repeat === fields.repeat;
  return [
    putRecord('task', id, {
      ...fields,
      repeatAnchorDate: isSameSchedule ? previous?.repeatAnchorDate : null,
    }),
  ];
}

export function getTaskCompletion(task: Task): Completion {
  return { area: 'tasks', id: task.id, date: task.dueDate, time: null };
}

/** Missed repetitions are skipped: the next one is after both the due date and `today`. */
export function findNextDueDate(
  { dueDate, repeat, repeatAnchorDate }: Task,
  today: LocalDate,
): LocalDate | null {
  if (dueDate === null) return null;
  return findOccurrence(repeatAnchorDate ?? dueDate, repeat, addDays(getLaterDate(dueDate, today), 1));
}

/** Marks a task done, or moves a repeating one to its next date. */
export async function checkOffTask(
  { reader, now, today }: CommandContext,
  completion: Completion,
): Promise<RecordChange[]> {
  const task = await reader.getRecord('task', completion.id);
  if (!task || task.doneAt !== null) return [];
  if (task.repeat === 'none') return [patchRecord('task', task.id, { doneAt: now.toISOString() })];
  if (task.dueDate !== completion.date) return [];
  return [
    patchRecord('task', task.id, {
      dueDate: findNextDueDate(task, today),
      repeatAnchorDate: task.repeatAnchorDate ?? task.dueDate,
    }),
  ];
}

export function reopenTask(id: string): RecordChange[] {
  return [patchRecord('task', id, { doneAt: null })];
}

/** Moves one occurrence. A repeating task keeps its schedule for the later ones. */
export function rescheduleTask(task: Task, dueDate: LocalDate): RecordChange[] {
  const repeatAnchorDate = task.repeat === 'none' ? null : (task.repeatAnchorDate ?? task.dueDate);
  return [patchRecord('task', task.id, { dueDate, repeatAnchorDate })];
}
