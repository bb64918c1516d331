import { formatMetricValue } from '../../domain/areas/weather/formatWeather';
import { useEnvironment } from '../../hooks/useEnvironment';
import { Typography } from '../UI/Typography';

const MIN_DISPLAYED_CHANCE = 20;

/** Sits under a condition icon. A slight chance is left out. */
export function RainChance({ value }: { value: number | null }) {
  const environment = useEnvironment();
  if (value === null || value < MIN_DISPLAYED_CHANCE) return null;
  return (
    <Typography variant="micro" weight="semibold" tone="info">
      {formatMetricValue(environment, 'rainChance', value)}
    </Typography>
  );
}
