import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProjectRow } from '../../../components/Projects/ProjectRow';
import { ProjectsSummary } from '../../../components/Projects/ProjectsSummary';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { AddButton } from '../../../components/Records/HeaderButtons';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { listProjects } from '../../../domain/areas/projects/queries';
import { usePagedQuery } from '../../../hooks/useDataQuery';

export function ProjectsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['projects', 'list'], listProjects);
  const addAction = { label: t('projects.add'), onPress: () => navigation.navigate('ProjectForm') };

  return (
    <Page title={t('areas.projects')} actions={<AddButton {...addAction} />}>
      <QueryContent query={query}>
        {(projects) => (
          <RecordList
            header={projects.length > 0 && <ProjectsSummary />}
            sections={groupIntoSections(projects, ({ project }) => t(`projects.groups.${project.status}`))}
            getKey={({ project }) => project.id}
            renderItem={(progress) => <ProjectRow progress={progress} />}
            empty={<Notice area="projects" message={t('projects.empty')} action={addAction} />}
            onEndReached={query.loadMore}
          />
        )}
      </QueryContent>
    </Page>
  );
}
