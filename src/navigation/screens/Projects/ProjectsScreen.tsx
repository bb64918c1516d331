import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProjectRow } from '../../../components/Projects/ProjectRow';
import { ProjectsSummary } from '../../../components/Projects/ProjectsSummary';
import { AreaListPage } from '../../../components/Records/AreaListPage';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { listProjects } from '../../../domain/areas/projects/queries';
import { usePagedQuery } from '../../../hooks/useDataQuery';

export function ProjectsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['projects', 'list'], listProjects);

  return (
    <AreaListPage
      area="projects"
      query={query}
      addAction={{ label: t('projects.add'), onPress: () => navigation.navigate('ProjectForm') }}
      emptyMessage={t('projects.empty')}
      renderHeader={(projects) => projects.length > 0 && <ProjectsSummary />}
      getSections={(projects) =>
        groupIntoSections(projects, ({ project }) => t(`projects.groups.${project.status}`))
      }
      getKey={({ project }) => project.id}
      renderItem={(progress) => <ProjectRow progress={progress} />}
    />
  );
}
