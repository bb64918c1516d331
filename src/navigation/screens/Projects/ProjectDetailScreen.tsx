import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ProjectProgressBar } from '../../../components/Projects/ProjectProgressBar';
import { useProjectDeletionText } from '../../../components/Projects/useProjectDeletionText';
import { DeleteButton } from '../../../components/Records/DeleteButton';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { NotesCard } from '../../../components/Records/NotesCard';
import { TaskRow } from '../../../components/Tasks/TaskRow';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { ChoiceChips } from '../../../components/UI/ChoiceChips';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { Section } from '../../../components/UI/Section';
import { Inline } from '../../../components/UI/Stack';
import { Tag } from '../../../components/UI/Tag';
import { Typography } from '../../../components/UI/Typography';
import {
  describeProgress,
  describeProjectDueDate,
  getDoneFraction,
  listProjectTasks,
  loadProjectProgress,
  type Project,
  type ProjectProgress,
} from '../../../domain/areas/projects/queries';
import { PROJECT_STATUSES } from '../../../domain/areas/projects/schema';
import { patchRecord } from '../../../domain/records/changes';
import { useCommit } from '../../../hooks/useCommit';
import { useDataQuery, usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { space } from '../../../theme/measurements';
import type { DetailProps } from '../../routeDefinition';

function useSetProjectStatus({ id }: Project) {
  const { t } = useEnvironment();
  const commit = useCommit();
  return (status: Project['status']) =>
    commit([patchRecord('project', id, { status })], t(`projects.movedTo.${status}`));
}

function ProjectHeader({ progress }: { progress: ProjectProgress }) {
  const environment = useEnvironment();
  const { t } = environment;
  const navigation = useNavigation();
  const { project } = progress;
  const setStatus = useSetProjectStatus(project);
  const due = describeProjectDueDate(environment, project);
  return (
    <>
      <Typography variant="title" selectable>
        {project.title}
      </Typography>
      <Inline>
        <Tag
          tone={project.status === 'done' ? 'success' : 'neutral'}
          label={t(`projects.statuses.${project.status}`)}
        />
        {due && <Tag tone={due.isOverdue ? 'danger' : 'info'} label={due.label} />}
      </Inline>
      <NotesCard text={project.body} />
      <Card style={styles.progress}>
        <Inline style={styles.progressRow}>
          <Typography weight="semibold">{describeProgress(environment, progress)}</Typography>
          <Button
            label={t('common.add')}
            accessibilityLabel={t('tasks.add')}
            icon="add"
            size="small"
            onPress={() => navigation.navigate('TaskForm', { projectId: project.id })}
          />
        </Inline>
        <ProjectProgressBar progress={progress} />
      </Card>
      {project.status !== 'done' && getDoneFraction(progress) === 1 && (
        <Button label={t('projects.markDone')} icon="checkmark" onPress={() => setStatus('done')} />
      )}
    </>
  );
}

function ProjectFooter({ progress: { project, taskCount } }: { progress: ProjectProgress }) {
  const { t } = useEnvironment();
  const setStatus = useSetProjectStatus(project);
  const deletionText = useProjectDeletionText(taskCount);
  const getStatusLabel = (status: Project['status']) => t(`projects.statuses.${status}`);
  return (
    <>
      <Section title={t('fields.status')}>
        <ChoiceChips
          accessibilityLabel={t('fields.status')}
          options={PROJECT_STATUSES}
          value={project.status}
          getLabel={getStatusLabel}
          onChange={setStatus}
        />
      </Section>
      <DeleteButton record={project} {...deletionText} />
    </>
  );
}

function ProjectTasks({ progress }: { progress: ProjectProgress }) {
  const { t } = useEnvironment();
  const { id } = progress.project;
  const query = usePagedQuery(['projects', 'tasks', id], (context, page) =>
    listProjectTasks(context, id, page),
  );
  return (
    <QueryContent query={query}>
      {(tasks) => (
        <RecordList
          header={<ProjectHeader progress={progress} />}
          sections={groupIntoSections(tasks, (task) =>
            t(task.doneAt ? 'tasks.filters.done' : 'tasks.filters.open'),
          )}
          getKey={(task) => task.id}
          renderItem={(task) => <TaskRow task={task} />}
          footer={<ProjectFooter progress={progress} />}
          onEndReached={query.loadMore}
        />
      )}
    </QueryContent>
  );
}

export function ProjectDetailScreen({ record: project }: DetailProps<'project'>) {
  const { t } = useEnvironment();
  const navigation = useNavigation();
  const query = useDataQuery(['projects', 'progress', project.id, project.updatedAt], (context) =>
    loadProjectProgress(context, project),
  );
  return (
    <Page
      title={t('fields.project')}
      actions={<EditButton onPress={() => navigation.navigate('ProjectForm', { id: project.id })} />}
    >
      <QueryContent query={query}>{(progress) => <ProjectTasks progress={progress} />}</QueryContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.lg },
  progressRow: { justifyContent: 'space-between', marginVertical: -6 },
});
