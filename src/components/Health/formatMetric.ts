import type { HealthMetric } from '../../domain/areas/health/healthViews';
import type { Formatter } from '../../domain/format/formatter';

/** A dash stands for a day without data. */
export function formatMetric(
  formatter: Formatter,
  metric: HealthMetric,
  value: number | null | undefined,
): string {
  if (value === null || value === undefined) return '–';
  return metric === 'sleepMinutes' ? formatter.formatMinutes(value) : formatter.formatNumber(value);
}
