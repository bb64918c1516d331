import { describeProgress, getDoneFraction, type ProjectProgress } from '../../domain/areas/projects/queries';
import { useEnvironment } from '../../hooks/useEnvironment';
import { usePalette } from '../../theme/theme';
import { ProgressBar } from '../UI/ProgressBar';

export function ProjectProgressBar({ progress }: { progress: ProjectProgress }) {
  const environment = useEnvironment();
  const color = usePalette().areas.projects;
  if (progress.taskCount === 0) return null;
  return (
    <ProgressBar
      progress={getDoneFraction(progress)}
      color={color}
      accessibilityLabel={describeProgress(environment, progress)}
    />
  );
}
