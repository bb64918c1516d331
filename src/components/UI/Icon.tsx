import Ionicons from '@expo/vector-icons/Ionicons';

import type { IconName } from '../../theme/icons';
import { usePalette } from '../../theme/theme';

export interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color }: IconProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette.text} />;
}
