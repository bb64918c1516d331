import { View } from 'react-native';

import type { TimelinePeriod } from '../../domain/agenda/timeline';
import type { Horizon } from '../../domain/dates/horizon';
import { splitLocalDate } from '../../domain/dates/localDate';
import { useEnvironment } from '../../hooks/useEnvironment';
import { cornerRadius, space } from '../../theme/measurements';
import { tintColor } from '../../theme/palettes';
import { createStyleHook } from '../../theme/theme';
import { sumBy } from '../../utils/collections';
import { Card } from '../UI/Card';
import { ChartLabels } from '../UI/ChartLabels';
import { Typography } from '../UI/Typography';

const BAR_AREA_HEIGHT = 36;
const MIN_BAR_HEIGHT = 4;

/** A square-root scale, so that one crowded period does not flatten the others. */
function getBarHeight(itemCount: number, maximumCount: number): number {
  return MIN_BAR_HEIGHT + Math.sqrt(itemCount / maximumCount) * (BAR_AREA_HEIGHT - MIN_BAR_HEIGHT);
}

export interface LoadStripProps {
  horizon: Horizon;
  periods: readonly TimelinePeriod[];
}

/** One bar per day or month, as tall as that period is busy. */
export function LoadStrip({ horizon, periods }: LoadStripProps) {
  const styles = useStyles();
  const { t, formatter } = useEnvironment();
  const maximumCount = Math.max(1, ...periods.map(({ items }) => items.length));
  const busiestDate = periods.find(({ items }) => items.length === maximumCount)?.startDate;
  const summary = busiestDate
    ? t('today.loadSummary', {
        count: sumBy(periods, ({ items }) => items.length),
        busiest: formatter.formatDate(busiestDate, horizon === 'year' ? 'month' : 'weekdayLong'),
      })
    : t('today.nothingPlanned');
  const monthLabels = periods
    .filter((_, index) => index % 7 === 0)
    .map(({ startDate }) => formatter.formatDate(startDate, 'short'));

  return (
    <Card accessible role="img" aria-label={summary}>
      <View style={styles.columns}>
        {periods.map(({ startDate, items }, index) => (
          <View key={startDate} style={styles.column}>
            <View style={styles.barArea}>
              <View
                style={[
                  styles.bar,
                  items.length > 0 && styles.busyBar,
                  index === 0 && styles.currentBar,
                  { height: getBarHeight(items.length, maximumCount) },
                ]}
              />
            </View>
            {horizon !== 'month' && (
              <Typography variant="caption" tone="secondaryText" maxFontSizeMultiplier={1.3}>
                {formatter.formatDate(startDate, horizon === 'year' ? 'monthInitial' : 'weekdayInitial')}
              </Typography>
            )}
            {horizon === 'week' && (
              <Typography weight="semibold" isTabular maxFontSizeMultiplier={1.3}>
                {splitLocalDate(startDate).day}
              </Typography>
            )}
          </View>
        ))}
      </View>
      {horizon === 'month' && <ChartLabels labels={monthLabels} />}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  columns: { flexDirection: 'row', gap: 3 },
  column: { flex: 1, alignItems: 'center' },
  barArea: {
    width: '100%',
    maxWidth: space.sm,
    height: BAR_AREA_HEIGHT,
    marginBottom: 6,
    justifyContent: 'flex-end',
  },
  bar: { borderRadius: cornerRadius.full, backgroundColor: palette.outline },
  busyBar: { backgroundColor: tintColor(palette.control, 0.5) },
  currentBar: { backgroundColor: palette.primary },
}));
