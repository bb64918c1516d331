import type { ActivityRing } from '../../domain/areas/health/types';
import { ringColors } from '../../theme/ringColors';
import { ProgressRing } from '../UI/ProgressRing';

export interface ActivityRingsProps {
  /** Outermost first. */
  rings: readonly ActivityRing[];
  size: number;
  thickness: number;
}

const RING_GAP = 2;

export function ActivityRings({ rings: [ring, ...innerRings], size, thickness }: ActivityRingsProps) {
  if (!ring) return null;
  return (
    <ProgressRing
      progress={ring.value / ring.goal}
      color={ringColors[ring.kind]}
      size={size}
      thickness={thickness}
    >
      <ActivityRings rings={innerRings} size={size - 2 * (thickness + RING_GAP)} thickness={thickness} />
    </ProgressRing>
  );
}
