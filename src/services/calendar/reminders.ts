import type { Completion } from '../../domain/agenda/agendaItem';
import type { Runtime } from '../runtime';

export async function setReminderCompleted(
  _runtime: Runtime,
  _completion: Completion,
  _isCompleted: boolean,
): Promise<void> {}
