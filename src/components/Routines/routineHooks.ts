import { logRoutine, unlogRoutine, type Routine } from '../../domain/areas/routines/commands';
import type { LocalDate } from '../../domain/dates/localDate';
import { useCommit } from '../../hooks/useCommit';
import type { DeletionText } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';

/** Logs or unlogs one day of `routine`, with Undo. */
export function useRoutineLog({
  id,
  title,
}: Routine): (date: LocalDate, isDone: boolean) => Promise<boolean> {
  const { t } = useEnvironment();
  const commit = useCommit();
  return (date, isDone) =>
    isDone
      ? commit((context) => logRoutine(context, id, date), t('agenda.checkedOff', { title }))
      : commit(unlogRoutine(id, date), t('routines.unchecked', { title }));
}

export function useRoutineDeletionText(logCount: number): DeletionText {
  const { t } = useEnvironment();
  const question = {
    title: t('routines.deleteTitle'),
    message: t('routines.deleteMessage', { count: logCount }),
  };
  return { message: t('routines.deleted'), question: logCount > 0 ? question : undefined };
}
