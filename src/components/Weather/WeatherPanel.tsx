import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  describeOutlook,
  describeTemperatureRange,
  formatTemperature,
} from '../../domain/areas/weather/formatWeather';
import type { WeatherSnapshot } from '../../domain/areas/weather/types';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { joinDetails } from '../../utils/text';
import { Icon } from '../UI/Icon';
import { Typography } from '../UI/Typography';
import { ConditionIcon } from './ConditionIcon';
import { listHourLabels } from './listHourLabels';
import { SkyPanel } from './SkyPanel';

export interface WeatherPanelProps {
  snapshot: WeatherSnapshot;
  now: Date;
  /** The last refresh failed. */
  isOffline?: boolean;
}

const MAX_HOUR_COUNT = 7;
// Fits "Ahora" and "10 p. m." at the default text size.
const MIN_HOUR_WIDTH = 46;

/** The hourly row never wraps: a narrow screen or large text shows fewer hours instead. */
function useHourCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 4 * space.lg;
  return Math.min(MAX_HOUR_COUNT, Math.floor(rowWidth / (MIN_HOUR_WIDTH * Math.min(fontScale, 2))));
}

/** The face of the Weather card. It reads no data, so it can also show an example forecast. */
export function WeatherPanel({ snapshot, now, isOffline }: WeatherPanelProps) {
  const environment = useEnvironment();
  const { onAccent } = usePalette();
  const isStacked = useIsLargeText();
  const outlookStyle = !isStacked && styles.outlook;
  const hours = listHourLabels(environment, snapshot).slice(0, useHourCount());
  const age = environment.formatter.formatAge(new Date(snapshot.fetchedAt), now);

  return (
    <SkyPanel isDay={snapshot.current.isDay}>
      <View>
        <View style={styles.caption}>
          <Typography variant="caption" weight="medium" tone="onAccent" style={styles.shrink}>
            {joinDetails(snapshot.cityName, age)}
          </Typography>
          {isOffline && <Icon name="cloud-offline-outline" size={15} color={onAccent} />}
        </View>
        <View style={!isStacked && styles.summary}>
          <Typography variant="hero" weight="light" tone="onAccent">
            {formatTemperature(environment, snapshot.current.temperature)}
          </Typography>
          <View style={styles.shrink}>
            <Typography variant="caption" weight="semibold" tone="onAccent" style={outlookStyle}>
              {describeOutlook(environment, snapshot)}
            </Typography>
            <Typography variant="caption" tone="onAccent" style={outlookStyle}>
              {describeTemperatureRange(environment, snapshot)}
            </Typography>
          </View>
        </View>
      </View>
      <View style={styles.hours}>
        {hours.map(({ at, label, temperature, weatherCode, isDay }) => (
          <View key={at} style={styles.hour}>
            <Typography variant="caption" tone="onAccent" numberOfLines={1}>
              {label}
            </Typography>
            <ConditionIcon weatherCode={weatherCode} isDay={isDay} color={onAccent} />
            <Typography variant="label" weight="semibold" tone="onAccent" numberOfLines={1}>
              {temperature}
            </Typography>
          </View>
        ))}
      </View>
    </SkyPanel>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.md },
  shrink: { flexShrink: 1 },
  outlook: { textAlign: 'right' },
  hours: { flexDirection: 'row', marginHorizontal: -space.md },
  hour: { flex: 1, alignItems: 'center', gap: 3 },
});
