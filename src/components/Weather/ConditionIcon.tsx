import { getWeatherCondition } from '../../domain/areas/weather/conditions';
import { useActiveScheme } from '../../theme/theme';
import { conditionColors, conditionIcons } from '../../theme/weather';
import { Icon } from '../UI/Icon';

export interface ConditionIconProps {
  weatherCode: number | null;
  isDay?: boolean;
  size?: number;
  /** Defaults to the condition's own colour. */
  color?: string;
}

export function ConditionIcon({ weatherCode, isDay = true, size = 22, color }: ConditionIconProps) {
  const colors = conditionColors[useActiveScheme()];
  const condition = getWeatherCondition(weatherCode);
  if (!condition) return <Icon name="remove" size={size} color={color ?? colors.cloud} />;
  const icon = conditionIcons[condition];
  const nightName = isDay ? undefined : icon.night;
  return (
    <Icon
      name={nightName ?? icon.day}
      size={size}
      color={color ?? colors[nightName ? 'cloud' : icon.color]}
    />
  );
}
