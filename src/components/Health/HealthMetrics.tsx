import { StyleSheet, View } from 'react-native';

import {
  calculateAverage,
  loadHealthWeek,
  SHORT_SLEEP_MINUTES,
  type HealthMetric,
} from '../../domain/areas/health/healthViews';
import type { ActivityRing, HealthDay } from '../../domain/areas/health/types';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { usePermission } from '../../hooks/usePermission';
import { space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { PermissionPrompt } from '../Areas/PermissionPrompt';
import { BarChart } from '../UI/BarChart';
import { Card } from '../UI/Card';
import { Columns } from '../UI/Columns';
import { Figure } from '../UI/Figure';
import { LineChart } from '../UI/LineChart';
import { LoadFailure } from '../UI/QueryContent';
import { Skeleton } from '../UI/Skeleton';
import { Inline, Stack } from '../UI/Stack';
import { Tag } from '../UI/Tag';
import { Typography } from '../UI/Typography';
import { ActivityRings } from './ActivityRings';
import { formatMetric } from './formatMetric';

const SMALL_CHART_HEIGHT = 32;

interface WeekProps {
  days: readonly HealthDay[];
}

/** One metric of the week, as the text that its card and its chart need. */
function useMetric(days: readonly HealthDay[], metric: HealthMetric) {
  const { t, formatter } = useEnvironment();
  const formatValue = (value: number | null) => formatMetric(formatter, metric, value);
  const describeDay = ({ date, [metric]: value }: HealthDay) =>
    `${formatter.formatDate(date, 'weekday')}: ${value === null ? t('health.noData') : formatValue(value)}`;
  const todayValue = days.at(-1)?.[metric] ?? null;
  return {
    todayValue,
    todayText: formatValue(todayValue),
    averageText: formatValue(calculateAverage(days, metric)),
    chartLabel: days.map(describeDay).join('; '),
    color: usePalette().areas.health,
  };
}

function Caption({ text }: { text: string }) {
  return (
    <Typography variant="caption" tone="secondaryText">
      {text}
    </Typography>
  );
}

function RingsCard({ rings }: { rings: readonly ActivityRing[] }) {
  const { t, formatter } = useEnvironment();
  const isNarrow = useIsNarrowScreen();
  const isStacked = useIsLargeText();
  return (
    <Card style={styles.ringsCard}>
      <ActivityRings rings={rings} size={isNarrow ? 96 : 120} thickness={isNarrow ? 10 : 13} />
      <Stack gap="sm" style={isStacked ? styles.stackedRingFigures : styles.ringFigures}>
        {rings.map(({ kind, value, goal }) => (
          <Figure
            key={kind}
            size="heading"
            label={t(`health.rings.${kind}.label`)}
            value={t(`health.rings.${kind}.progress`, {
              value: formatter.formatNumber(value),
              goal: formatter.formatNumber(goal),
            })}
          />
        ))}
      </Stack>
    </Card>
  );
}

function StepsCard({ days }: WeekProps) {
  const { t, formatter } = useEnvironment();
  const { todayText, averageText, chartLabel, color } = useMetric(days, 'stepCount');
  return (
    <Card>
      <Inline style={styles.stepsHeader}>
        <Figure label={t('health.stepsToday')} value={todayText} />
        <Caption text={t('health.weekAverage', { value: averageText })} />
      </Inline>
      <BarChart
        values={days.map(({ stepCount }) => stepCount ?? 0)}
        labels={days.map(({ date }) => formatter.formatDate(date, 'weekdayInitial'))}
        color={color}
        accessibilityLabel={chartLabel}
      />
    </Card>
  );
}

function HeartRateCard({ days }: WeekProps) {
  const { t } = useEnvironment();
  const { todayValue, todayText, averageText, chartLabel, color } = useMetric(days, 'restingHeartRate');
  const values = days.flatMap(({ restingHeartRate }) => restingHeartRate ?? []);
  return (
    <Card style={styles.smallCard}>
      <Figure
        label={t('health.restingHeartRate')}
        value={todayValue === null ? todayText : t('health.heartRate', { value: todayText })}
      />
      {values.length > 1 && (
        <LineChart series={[{ values, color }]} height={SMALL_CHART_HEIGHT} accessibilityLabel={chartLabel} />
      )}
      <View style={styles.footer}>
        <Caption
          text={values.length > 0 ? t('health.average', { value: averageText }) : t('health.noData')}
        />
      </View>
    </Card>
  );
}

function SleepCard({ days }: WeekProps) {
  const { t } = useEnvironment();
  const { todayValue, todayText, averageText, chartLabel, color } = useMetric(days, 'sleepMinutes');
  const hasData = days.some(({ sleepMinutes }) => sleepMinutes !== null);
  return (
    <Card style={styles.smallCard}>
      <Figure label={t('health.sleepLastNight')} value={todayText} />
      {hasData && (
        <BarChart
          values={days.map(({ sleepMinutes }) => sleepMinutes ?? 0)}
          color={color}
          height={SMALL_CHART_HEIGHT}
          accessibilityLabel={chartLabel}
        />
      )}
      <View style={styles.footer}>
        {todayValue !== null && todayValue < SHORT_SLEEP_MINUTES ? (
          <Tag tone="warning" label={t('health.shortSleep')} />
        ) : (
          <Caption text={hasData ? t('health.average', { value: averageText }) : t('health.noData')} />
        )}
      </View>
    </Card>
  );
}

/** Rings, steps, heart rate and sleep, or what to do to see them. */
export function HealthMetrics() {
  const { t } = useEnvironment();
  const permission = usePermission('health');
  const query = useDataQuery(['health', 'week'], loadHealthWeek);
  const CardPair = useIsNarrowScreen() ? Stack : Columns;
  const { status } = permission;
  const week = query.data;
  if (query.isError || status === undefined || week === undefined) {
    return (
      <Card>
        {query.isError ? (
          <LoadFailure variant="inline" onRetry={() => query.refetch()} />
        ) : (
          <Skeleton variant="inline" />
        )}
      </Card>
    );
  }
  if (week === null) {
    return (
      <PermissionPrompt
        area="health"
        title={t('health.permission.title')}
        message={t(`health.permission.${status}`)}
        permission={permission}
      />
    );
  }
  return (
    <>
      {week.rings.length > 0 && <RingsCard rings={week.rings} />}
      <StepsCard days={week.days} />
      <CardPair>
        <HeartRateCard days={week.days} />
        <SleepCard days={week.days} />
      </CardPair>
    </>
  );
}

const styles = StyleSheet.create({
  ringsCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xl },
  ringFigures: { flex: 1, minWidth: 100 },
  stackedRingFigures: { width: '100%' },
  stepsHeader: { justifyContent: 'space-between', alignItems: 'center' },
  smallCard: { flexGrow: 1, justifyContent: 'space-between' },
  footer: { minHeight: 26, flexDirection: 'row', alignItems: 'center' },
});
