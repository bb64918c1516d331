import { ScrollView, StyleSheet, View } from 'react-native';

import { findNextRainHour } from '../../domain/areas/weather/forecast';
import { describeOutlook } from '../../domain/areas/weather/formatWeather';
import type { WeatherSnapshot } from '../../domain/areas/weather/types';
import { useEnvironment } from '../../hooks/useEnvironment';
import { space } from '../../theme/measurements';
import { Card } from '../UI/Card';
import { Section } from '../UI/Section';
import { Typography } from '../UI/Typography';
import { ConditionIcon } from './ConditionIcon';
import { describeForecastEntry } from './describeForecastEntry';
import { listHourLabels } from './listHourLabels';
import { RainChance } from './RainChance';

export function HourlyForecast({ snapshot }: { snapshot: WeatherSnapshot }) {
  const environment = useEnvironment();
  if (snapshot.hourly.length === 0) return null;
  return (
    <Section
      title={environment.t('weather.nextHours')}
      detail={findNextRainHour(snapshot) && describeOutlook(environment, snapshot)}
    >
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
              style={styles.hour}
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
  hour: { minWidth: 54, paddingHorizontal: space.xs, alignItems: 'center' },
  condition: { flexGrow: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
});
