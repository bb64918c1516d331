import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  describeProgress,
  describeProjectDueDate,
  loadProjectsCard,
  type ProjectProgress,
} from '../../domain/areas/projects/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { space } from '../../theme/measurements';
import { AreaCard, NothingYet } from '../Areas/AreaCard';
import { CardHeadline } from '../Areas/CardHeadline';
import { QueryContent } from '../UI/QueryContent';
import { Typography } from '../UI/Typography';
import { ProjectProgressBar } from './ProjectProgressBar';

function FeaturedProject({ progress }: { progress: ProjectProgress }) {
  const environment = useEnvironment();
  const { project } = progress;
  const due = describeProjectDueDate(environment, project);
  return (
    <>
      <CardHeadline
        title={project.title}
        caption={due?.label ?? environment.t(`projects.statuses.${project.status}`)}
        isOverdue={due?.isOverdue}
      />
      <View style={styles.progress}>
        <ProjectProgressBar progress={progress} />
        <Typography variant="caption" tone="secondaryText">
          {describeProgress(environment, progress)}
        </Typography>
      </View>
    </>
  );
}

export function ProjectsCard() {
  const navigation = useNavigation();
  const query = useDataQuery(['projects', 'card'], loadProjectsCard);
  return (
    <AreaCard area="projects">
      <QueryContent query={query} variant="inline">
        {(progress) =>
          progress ? (
            <FeaturedProject progress={progress} />
          ) : (
            <NothingYet area="projects" onAdd={() => navigation.navigate('ProjectForm')} />
          )
        }
      </QueryContent>
    </AreaCard>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm, paddingTop: space.xs },
});
