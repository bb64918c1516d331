import type { QueryContext } from '../context';
import type { LocalDate } from '../dates/localDate';
import type { AgendaItem } from './agendaItem';

/** Puts an item in "Needs you" when it is overdue or due today. */
export function describeDueDate(
  { t, formatter, today }: Pick<QueryContext, 't' | 'formatter' | 'today'>,
  dueDate: LocalDate,
): Pick<AgendaItem, 'attentionReason' | 'isOverdue'> {
  if (dueDate > today) return {};
  if (dueDate === today) return { attentionReason: t('agenda.dueToday') };
  return {
    attentionReason: t('agenda.overdueSince', { day: formatter.formatDayInline(dueDate) }),
    isOverdue: true,
  };
}
