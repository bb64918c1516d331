import { describePacking, type ListProgress } from '../../domain/areas/travel/queries';
import { useEnvironment } from '../../hooks/useEnvironment';
import { usePalette } from '../../theme/theme';
import { ProgressBar } from '../UI/ProgressBar';

export function PackingProgress({ packing }: { packing: ListProgress }) {
  const environment = useEnvironment();
  const palette = usePalette();
  if (packing.totalCount === 0) return null;
  return (
    <ProgressBar
      progress={packing.doneCount / packing.totalCount}
      color={palette.areas.travel}
      accessibilityLabel={describePacking(environment, packing)}
    />
  );
}
