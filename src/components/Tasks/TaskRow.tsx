import { useTranslation } from 'react-i18next';

import { getTaskCompletion, reopenTask, type Task } from '../../domain/areas/tasks/commands';
import { toLocalDate } from '../../domain/dates/localDate';
import { useCheckOff, useCommit } from '../../hooks/useCommit';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { joinDetails } from '../../utils/text';
import { CheckCircle } from '../UI/CheckCircle';
import { CheckOffRow } from '../UI/CheckOffRow';
import { memoByValue } from '../UI/memoByValue';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';

function DoneTaskRow({ task, doneAt }: { task: Task; doneAt: string }) {
  const { t, formatter } = useEnvironment();
  const commit = useCommit();
  const openRecord = useOpenRecord();
  return (
    <Row
      title={task.title}
      titleTone="secondaryText"
      subtitle={t('tasks.doneOn', { day: formatter.formatOnDay(toLocalDate(new Date(doneAt))) })}
      leadingControl={
        <CheckCircle
          accessibilityLabel={task.title}
          isChecked
          onChange={() => commit(reopenTask(task.id), t('tasks.reopened'))}
        />
      }
      onPress={() => openRecord(task)}
    />
  );
}

export const OpenTaskRow = memoByValue(function OpenTaskRow({ task }: { task: Task }) {
  const { t, formatter, today } = useEnvironment();
  const checkOff = useCheckOff();
  const openRecord = useOpenRecord();
  return (
    <CheckOffRow
      key={`${task.id}:${task.updatedAt}`}
      title={task.title}
      subtitle={joinDetails(
        task.dueDate && formatter.formatDay(task.dueDate),
        task.repeat !== 'none' && t(`repeat.${task.repeat}`),
      )}
      subtitleTone={task.dueDate !== null && task.dueDate < today ? 'danger' : undefined}
      detail={task.dueTime ? formatter.formatTime(task.dueTime) : undefined}
      onCheckOff={() => checkOff(getTaskCompletion(task), task.title)}
      onPress={() => openRecord(task)}
    />
  );
});

/** A task in any list, open or done. Swipe right completes it and swipe left deletes it. */
export const TaskRow = memoByValue(function TaskRow({ task }: { task: Task }) {
  const { t } = useTranslation();
  const checkOff = useCheckOff();
  const deleteRecord = useDeleteRecord();
  return (
    <SwipeActions
      onComplete={task.doneAt ? undefined : () => checkOff(getTaskCompletion(task), task.title)}
      onDelete={() => deleteRecord(task, { message: t('tasks.deleted') })}
    >
      {task.doneAt ? <DoneTaskRow task={task} doneAt={task.doneAt} /> : <OpenTaskRow task={task} />}
    </SwipeActions>
  );
});
