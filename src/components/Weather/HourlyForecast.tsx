import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { findNextRainHour } from '../../domain/areas/weather/forecast';
import { describeOutlook } from '../../domain/areas/weather/formatWeather';
import type { WeatherSnapshot } from '../../domain/areas/weather/types';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { space } from '../../theme/measurements';
import { Card } from '../UI/Card';
import { Section } from '../UI/Section';
import { Typography } from '../UI/Typography';
import { ConditionIcon } from './ConditionIcon';
import { describeForecastEntry } from './describeForecastEntry';
import { listHourLabels } from './listHourLabels';
import { RainChance } from './RainChance';

const MIN_HOUR_WIDTH = 54;

export function HourlyForecast({ snapshot }: { snapshot: WeatherSnapshot }) {
  const environment = useEnvironment();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  if (snapshot.hourly.length === 0) return null;
  const outlook = findNextRainHour(snapshot) && describeOutlook(environment, snapshot);
  return (
    <Section title={environment.t('weather.nextHours')} detail={isLargeText ? undefined : outlook}>
      {isLargeText && Boolean(outlook) && (
        <Typography variant="caption" tone="secondaryText">
          {outlook}
        </Typography>
      )}
      <Card style={styles.card}>
        <ScrollView
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.hours}
        >
          {listHourLabels(environment, snapshot).map((hour) => (
            <View
              key={hour.at}
              accessible
              role="img"
              aria-label={describeForecastEntry(environment, hour, hour.label, hour.temperature)}
              style={[styles.hour, { minWidth: MIN_HOUR_WIDTH * fontScale }]}
            >
              <Typography variant="caption" tone="secondaryText">
                {hour.label}
              </Typography>
              <View style={styles.condition}>
                <ConditionIcon weatherCode={hour.weatherCode} isDay={hour.isDay} size={24} />
                <RainChance value={hour.rainChance} />
              </View>
              <Typography weight="semibold">{hour.temperature}</Typography>
            </View>
          ))}
        </ScrollView>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  hours: { paddingHorizontal: space.xs, paddingVertical: space.md },
  hour: { paddingHorizontal: space.xs, alignItems: 'center' },
  condition: { flexGrow: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
});
