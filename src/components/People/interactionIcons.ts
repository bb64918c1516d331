import type { InteractionType } from '../../domain/areas/people/schema';
import type { IconName } from '../../theme/icons';

export const interactionIcons: Record<InteractionType, IconName> = {
  call: 'call-outline',
  visit: 'cafe-outline',
  message: 'chatbubble-outline',
};
