import { TasksCard } from '../../../components/Tasks/TasksCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskFormSheet } from './TaskFormSheet';
import { TasksScreen } from './TasksScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` it edits that task. The other parameters fill in a new one, and saving it dismisses `insightKey`. */
      TaskForm:
        | {
            id?: string;
            title?: string;
            dueDate?: string;
            projectId?: string;
            personId?: string;
            insightKey?: string;
            insightDate?: string;
          }
        | undefined;
    }
  }
}

export const tasksView: AreaView = {
  Card: TasksCard,
  cardWidth: 'full',
  Screen: TasksScreen,
  detailScreens: { task: TaskDetailScreen },
  routes: [defineSheet('TaskForm', 'form/task', TaskFormSheet)],
};
