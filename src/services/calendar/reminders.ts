import type { Completion } from '../../domain/agenda/agendaItem';
import type { Runtime } from '../runtime';
import { writeCalendar } from './writeCalendar';

/** Sets the state of the occurrence that is due on `completion.date`, so applying it twice is safe. */
export function setReminderCompleted(
  runtime: Runtime,
  { id, date }: Completion,
  isCompleted: boolean,
): Promise<void> {
  return writeCalendar(runtime, async (calendar) => {
    const lists = await calendar.listCalendars('reminder');
    const openReminders = await calendar.listOpenReminders(lists.map((list) => list.id));
    const reminder = openReminders.find((openReminder) => openReminder.id === id);
    if (!reminder) {
      if (!isCompleted) await calendar.setReminderCompleted(id, false);
      return;
    }
    // The device keeps a completed recurring reminder open, under the same ID, with a later due date.
    const hasAdvanced = reminder.isRecurring && reminder.dueDate !== date;
    if (isCompleted && !hasAdvanced) await calendar.setReminderCompleted(id, true);
    if (!isCompleted && hasAdvanced) await calendar.updateReminder(id, { ...reminder, dueDate: date });
  });
}
