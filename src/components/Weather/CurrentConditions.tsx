import { StyleSheet, View } from 'react-native';

import {
  describeCondition,
  describeTemperatureRange,
  formatMetricValue,
  formatTemperature,
} from '../../domain/areas/weather/formatWeather';
import type { WeatherSnapshot } from '../../domain/areas/weather/types';
import { useEnvironment } from '../../hooks/useEnvironment';
import { space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { SKY_SEPARATOR_COLOR } from '../../theme/weather';
import { Typography } from '../UI/Typography';
import { ConditionIcon } from './ConditionIcon';
import { SkyPanel } from './SkyPanel';

function Reading({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.reading}>
      <Typography variant="caption" tone="onAccent">
        {label}
      </Typography>
      <Typography variant="heading" tone="onAccent">
        {value}
      </Typography>
    </View>
  );
}

export function CurrentConditions({ snapshot, now }: { snapshot: WeatherSnapshot; now: Date }) {
  const environment = useEnvironment();
  const { t, formatter } = environment;
  const { onAccent } = usePalette();
  const { current, daily } = snapshot;
  const condition = describeCondition(environment, current.weatherCode);

  return (
    <SkyPanel isDay={current.isDay}>
      <View accessible>
        <Typography variant="title" tone="onAccent">
          {snapshot.cityName}
        </Typography>
        <Typography variant="caption" tone="onAccent">
          {t('weather.updated', { age: formatter.formatAge(new Date(snapshot.fetchedAt), now) })}
        </Typography>
      </View>
      <View accessible>
        <View style={styles.summary}>
          <Typography variant="hero" weight="light" tone="onAccent" style={styles.temperature}>
            {formatTemperature(environment, current.temperature)}
          </Typography>
          {condition !== '' && (
            <ConditionIcon
              weatherCode={current.weatherCode}
              isDay={current.isDay}
              size={72}
              color={onAccent}
            />
          )}
        </View>
        <Typography weight="semibold" tone="onAccent">
          {snapshot.hourly.length === 0 ? t('weather.outlook.outdated') : condition}
        </Typography>
        <Typography variant="label" weight="regular" tone="onAccent">
          {describeTemperatureRange(environment, snapshot)}
        </Typography>
      </View>
      <View style={styles.readings}>
        {current.apparentTemperature !== null && (
          <Reading
            label={t('weather.feelsLike')}
            value={formatTemperature(environment, current.apparentTemperature)}
          />
        )}
        <Reading
          label={t('weather.rain')}
          value={formatMetricValue(environment, 'rainChance', daily[0]?.rainChance ?? null)}
        />
        <Reading
          label={t('weather.metrics.wind')}
          value={formatMetricValue(environment, 'wind', current.wind)}
        />
      </View>
    </SkyPanel>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  temperature: { fontSize: 76, lineHeight: 84, letterSpacing: -3 },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    columnGap: space.xl,
    marginTop: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: SKY_SEPARATOR_COLOR,
  },
  reading: { flexGrow: 1 },
});
