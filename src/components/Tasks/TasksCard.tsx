import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { loadTasksCard } from '../../domain/areas/tasks/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { AreaCard, CardRows, NothingYet } from '../Areas/AreaCard';
import { InlineNotice } from '../UI/InlineNotice';
import { QueryContent } from '../UI/QueryContent';
import { OpenTaskRow } from './TaskRow';

export function TasksCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDataQuery(['tasks', 'card'], loadTasksCard);
  const count = query.data?.openCount;
  return (
    <AreaCard area="tasks" detail={count ? t('tasks.openCount', { count }) : undefined}>
      <QueryContent query={query} variant="inline">
        {({ openCount, nextTasks, isAllDone }) => {
          if (openCount === 0)
            return (
              <NothingYet
                area="tasks"
                message={isAllDone ? t('tasks.allDone') : undefined}
                onAdd={() => navigation.navigate('TaskForm')}
              />
            );
          if (nextTasks.length === 0) return <InlineNotice message={t('tasks.nothingAfterToday')} />;
          return (
            <CardRows>
              {nextTasks.map((task) => (
                <OpenTaskRow key={task.id} task={task} />
              ))}
            </CardRows>
          );
        }}
      </QueryContent>
    </AreaCard>
  );
}
