import type { ContentStatus } from '../../domain/areas/content/schema';
import type { IconName } from '../../theme/icons';

export const contentIcons: Record<ContentStatus, IconName> = {
  idea: 'bulb-outline',
  drafting: 'create-outline',
  scheduled: 'time-outline',
  published: 'paper-plane-outline',
};
