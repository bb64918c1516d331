import {
  describeProgress,
  describeProjectDueDate,
  getDoneFraction,
  type ProjectProgress,
} from '../../domain/areas/projects/queries';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { usePalette } from '../../theme/theme';
import { joinDetails } from '../../utils/text';
import { Icon } from '../UI/Icon';
import { memoByValue } from '../UI/memoByValue';
import { ProgressRing } from '../UI/ProgressRing';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';
import { useProjectDeletionText } from './useProjectDeletionText';

export const ProjectRow = memoByValue(function ProjectRow({ progress }: { progress: ProjectProgress }) {
  const environment = useEnvironment();
  const color = usePalette().areas.projects;
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const deletionText = useProjectDeletionText(progress.taskCount);
  const { project } = progress;
  const isDone = project.status === 'done';
  const due = describeProjectDueDate(environment, project);
  return (
    <SwipeActions onDelete={() => deleteRecord(project, deletionText)}>
      <Row
        title={project.title}
        titleTone={isDone ? 'secondaryText' : undefined}
        subtitle={joinDetails(due?.label, describeProgress(environment, progress))}
        subtitleTone={due?.isOverdue ? 'danger' : undefined}
        image={
          <ProgressRing
            progress={isDone ? 1 : getDoneFraction(progress)}
            color={color}
            size={28}
            thickness={4}
          >
            {isDone && <Icon name="checkmark" size={14} color={color} />}
          </ProgressRing>
        }
        hasChevron
        onPress={() => openRecord(project)}
      />
    </SwipeActions>
  );
});
