import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AddButton } from '../../../components/Records/HeaderButtons';
import { TaskRow } from '../../../components/Tasks/TaskRow';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { SegmentedControl } from '../../../components/UI/SegmentedControl';
import {
  getTaskGroup,
  hasDoneTasks,
  listDoneTasks,
  listOpenTasks,
} from '../../../domain/areas/tasks/queries';
import { useDataQuery, usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { groupBy } from '../../../utils/collections';

const FILTERS = ['open', 'done'] as const;

export function TasksScreen() {
  const { t, today } = useEnvironment();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const query = usePagedQuery(['tasks', filter], filter === 'open' ? listOpenTasks : listDoneTasks);
  const { data: hasHistory } = useDataQuery(['tasks', 'hasDone'], hasDoneTasks);
  const addAction = { label: t('tasks.add'), onPress: () => navigation.navigate('TaskForm') };

  return (
    <Page
      title={t('areas.tasks')}
      actions={<AddButton {...addAction} />}
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('areas.tasks')}
          options={FILTERS}
          value={filter}
          getLabel={(option) => t(`tasks.filters.${option}`)}
          onChange={setFilter}
        />
      }
    >
      <QueryContent query={query} variant="rows">
        {(tasks) => (
          <RecordList
            key={filter}
            sections={[...groupBy(tasks, (task) => (task.doneAt ? null : getTaskGroup(task, today)))].map(
              ([group, items]) => ({
                key: group ?? 'done',
                title: group ? t(`tasks.groups.${group}`) : undefined,
                items,
              }),
            )}
            getKey={(task) => task.id}
            renderItem={(task) => <TaskRow task={task} />}
            empty={
              <Notice
                area="tasks"
                title={filter === 'open' && hasHistory ? t('tasks.allDone') : undefined}
                message={t(`tasks.empty.${filter}`)}
                action={filter === 'open' ? addAction : undefined}
              />
            }
            onEndReached={query.loadMore}
          />
        )}
      </QueryContent>
    </Page>
  );
}
