import { useNavigation } from '@react-navigation/native';

import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { NotesCard } from '../../../components/Records/NotesCard';
import { RecordRow } from '../../../components/Records/RecordRow';
import { Button } from '../../../components/UI/Button';
import { Chip } from '../../../components/UI/Chip';
import { Page, PageScroll } from '../../../components/UI/Page';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { Inline } from '../../../components/UI/Stack';
import { Tag } from '../../../components/UI/Tag';
import { Typography } from '../../../components/UI/Typography';
import { describeDueDate } from '../../../domain/agenda/describeDueDate';
import {
  getTaskCompletion,
  reopenTask,
  rescheduleTask,
  type Task,
} from '../../../domain/areas/tasks/commands';
import { addDays } from '../../../domain/dates/localDate';
import { useCheckOff, useCommit } from '../../../hooks/useCommit';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { joinDetails } from '../../../utils/text';
import type { DetailProps } from '../../routeDefinition';

const RESCHEDULE_OPTIONS = [
  { label: 'today', dayCount: 0 },
  { label: 'tomorrow', dayCount: 1 },
  { label: 'nextWeek', dayCount: 7 },
] as const;

function TaskTags({ task }: { task: Task }) {
  const environment = useEnvironment();
  const { t, formatter } = environment;
  if (task.doneAt) return <Tag tone="success" label={t('tasks.done')} />;
  if (!task.dueDate) return <Tag label={t('tasks.groups.noDate')} />;
  const { attentionReason, isOverdue } = describeDueDate(environment, task.dueDate);
  const label = joinDetails(
    attentionReason ?? formatter.formatDay(task.dueDate),
    task.dueTime && formatter.formatTime(task.dueTime),
  );
  return (
    <>
      <Tag tone={isOverdue ? 'danger' : 'info'} label={label} />
      {task.repeat !== 'none' && <Tag label={t(`repeat.${task.repeat}`)} />}
    </>
  );
}

function CompletionButton({ task }: { task: Task }) {
  const { t } = useEnvironment();
  const commit = useCommit();
  const checkOff = useCheckOff();
  const handlePress = useDoubleTapGuard(() =>
    task.doneAt
      ? commit(reopenTask(task.id), t('tasks.reopened'))
      : checkOff(getTaskCompletion(task), task.title),
  );
  return task.doneAt ? (
    <Button label={t('tasks.reopen')} variant="outlined" onPress={handlePress} />
  ) : (
    <Button label={t('tasks.markDone')} icon="checkmark" onPress={handlePress} />
  );
}

function RescheduleSection({ task }: { task: Task }) {
  const { t, formatter, today } = useEnvironment();
  const commit = useCommit();
  const options = RESCHEDULE_OPTIONS.map(({ label, dayCount }) => ({
    label,
    date: addDays(today, dayCount),
  }));
  return (
    <Section title={t('tasks.moveTo')}>
      <Inline>
        {options
          .filter(({ date }) => date !== task.dueDate)
          .map(({ label, date }) => (
            <Chip
              key={label}
              icon="arrow-forward"
              label={t(`tasks.moveOptions.${label}`)}
              onPress={() =>
                commit(rescheduleTask(task, date), t('tasks.moved', { day: formatter.formatOnDay(date) }))
              }
            />
          ))}
      </Inline>
    </Section>
  );
}

export function TaskDetailScreen({ record: task }: DetailProps<'task'>) {
  const { t } = useEnvironment();
  const navigation = useNavigation();
  const linkedIds = [task.personId, task.projectId, task.tripId].filter((id) => id !== null);
  const { data: linkedRecords = [] } = useDataQuery(['records', linkedIds], ({ reader }) =>
    reader.getRecords(linkedIds),
  );

  return (
    <Page
      title={t('tasks.task')}
      actions={<EditButton onPress={() => navigation.navigate('TaskForm', { id: task.id })} />}
    >
      <PageScroll>
        <Typography variant="title" selectable>
          {task.title}
        </Typography>
        <Inline>
          <TaskTags task={task} />
        </Inline>
        <NotesCard text={task.notes} />
        <CompletionButton task={task} />
        {!task.doneAt && <RescheduleSection task={task} />}
        <RowGroup>
          {linkedRecords.map((record) => (
            <RecordRow key={record.id} record={record} />
          ))}
        </RowGroup>
        <DeleteButton record={task} message={t('tasks.deleted')} />
      </PageScroll>
    </Page>
  );
}
