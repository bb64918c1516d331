import { StyleSheet } from 'react-native';

import { calculateEconomy } from '../../domain/areas/garage/economy';
import { formatEconomy } from '../../domain/areas/garage/format';
import type { MonthlyCosts, VehicleOverview } from '../../domain/areas/garage/queries';
import { useEnvironment } from '../../hooks/useEnvironment';
import { space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { sumBy } from '../../utils/collections';
import { EmptyListCard } from '../Records/EmptyListCard';
import { BarChart } from '../UI/BarChart';
import { Card } from '../UI/Card';
import { Figure } from '../UI/Figure';
import { LineChart } from '../UI/LineChart';

// The axis starts a little below the lowest tank, so that ordinary variation does not look like a collapse.
const AXIS_MINIMUM_RATIO = 0.85;

export function EconomyChart({ overview: { vehicle, economy, intervals } }: { overview: VehicleOverview }) {
  const environment = useEnvironment();
  const { t, formatter } = environment;
  const palette = usePalette();
  const values = intervals.flatMap((interval) => calculateEconomy([interval], vehicle) ?? []);
  const lastValue = values.at(-1);
  if (economy === null || lastValue === undefined) {
    return <EmptyListCard message={t('garage.economy.empty')} />;
  }
  const formatValue = (value: number) => formatEconomy(environment, value, vehicle);
  const hasTrend = values.length > 1;
  const endIntervals = intervals.filter((_, index) => index === 0 || index === intervals.length - 1);
  return (
    <Card style={styles.card}>
      <Figure
        label={t('garage.economy.title')}
        value={formatValue(economy)}
        detail={
          hasTrend
            ? t('garage.economy.detail', { tankCount: values.length, economy: formatValue(lastValue) })
            : undefined
        }
      />
      {hasTrend && (
        <LineChart
          series={[{ values, color: palette.areas.garage, isFilled: true }]}
          labels={endIntervals.map(({ date }) => formatter.formatDate(date, 'short'))}
          minimum={Math.min(...values) * AXIS_MINIMUM_RATIO}
          height={72}
          accessibilityLabel={t('garage.economy.chart', { values: values.map(formatValue).join('; ') })}
        />
      )}
    </Card>
  );
}

export function CostChart({ costs: { currency, months } }: { costs: MonthlyCosts }) {
  const { t, formatter } = useEnvironment();
  const palette = usePalette();
  const formatAmount = (amountMinor: number) => formatter.formatWholeMoney({ amountMinor, currency });
  const values = months.map(({ amountMinor }) => amountMinor);
  const hasTrend = values.length > 1;
  return (
    <Card style={styles.card}>
      <Figure
        label={t('garage.costs.title')}
        value={formatAmount(sumBy(values, (value) => value) / values.length)}
        detail={t('garage.costs.detail', { amount: formatAmount(values.at(-1) ?? 0) })}
      />
      {hasTrend && (
        <BarChart
          values={values}
          labels={months.map(({ monthStart }) => formatter.formatDate(monthStart, 'monthAbbreviation'))}
          color={palette.areas.garage}
          accessibilityLabel={months
            .map(
              ({ monthStart, amountMinor }) =>
                `${formatter.formatDate(monthStart, 'month')} ${formatAmount(amountMinor)}`,
            )
            .join(', ')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
