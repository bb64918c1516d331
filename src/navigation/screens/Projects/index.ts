import { ProjectsCard } from '../../../components/Projects/ProjectsCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { ProjectDetailScreen } from './ProjectDetailScreen';
import { ProjectFormSheet } from './ProjectFormSheet';
import { ProjectsScreen } from './ProjectsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` it edits that project. The other parameters fill in a new one. */
      ProjectForm: { id?: string; title?: string; dueDate?: string } | undefined;
    }
  }
}

export const projectsView: AreaView = {
  Card: ProjectsCard,
  cardWidth: 'half',
  Screen: ProjectsScreen,
  detailScreens: { project: ProjectDetailScreen },
  routes: [defineSheet('ProjectForm', 'form/project', ProjectFormSheet)],
};
