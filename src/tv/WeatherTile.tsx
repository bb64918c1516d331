import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/UI/Icon';
import { ConditionIcon } from '../components/Weather/ConditionIcon';
import { listHourLabels } from '../components/Weather/listHourLabels';
import {
  describeOutlook,
  describeTemperatureRange,
  formatTemperature,
} from '../domain/areas/weather/formatWeather';
import type { WeatherSnapshot } from '../domain/areas/weather/types';
import { useEnvironment } from '../hooks/useEnvironment';
import { useWeather, type WeatherState } from '../hooks/useWeather';
import { usePalette } from '../theme/theme';
import { tvCornerRadius, tvSpace } from '../theme/tv';
import { skyGradients } from '../theme/weather';
import { CityPicker } from './CityPicker';
import { Focusable } from './Focusable';
import { TvText } from './TvText';

const HOUR_COUNT = 5;
const FOCUS_RING_WIDTH = 8;

function Forecast({
  snapshot,
  now,
  isFocused,
}: {
  snapshot: WeatherSnapshot;
  now: Date;
  isFocused: boolean;
}) {
  const environment = useEnvironment();
  const { t, formatter } = environment;
  const { onAccent } = usePalette();
  const hours = listHourLabels(environment, snapshot).slice(0, HOUR_COUNT);
  return (
    <>
      <View style={styles.line}>
        <TvText variant="heading" tone="onAccent" numberOfLines={1} style={styles.shrink}>
          {snapshot.cityName}
        </TvText>
        <TvText variant="caption" tone="onAccent">
          {isFocused ? t('tv.changeCity') : formatter.formatAge(new Date(snapshot.fetchedAt), now)}
        </TvText>
      </View>
      <View style={styles.line}>
        <TvText variant="hero" tone="onAccent">
          {formatTemperature(environment, snapshot.current.temperature)}
        </TvText>
        <View style={styles.shrink}>
          <TvText variant="caption" weight="semibold" tone="onAccent" style={styles.outlook}>
            {describeOutlook(environment, snapshot)}
          </TvText>
          <TvText variant="caption" tone="onAccent" style={styles.outlook}>
            {describeTemperatureRange(environment, snapshot)}
          </TvText>
        </View>
      </View>
      <View style={styles.line}>
        {hours.map(({ at, label, temperature, weatherCode, isDay }) => (
          <View key={at} style={styles.hour}>
            <TvText variant="caption" tone="onAccent">
              {label}
            </TvText>
            <ConditionIcon weatherCode={weatherCode} isDay={isDay} size={44} color={onAccent} />
            <TvText weight="semibold" tone="onAccent">
              {temperature}
            </TvText>
          </View>
        ))}
      </View>
      <TvText variant="caption" tone="onAccent" numberOfLines={1}>
        {t('weather.credits.forecast')}
      </TvText>
    </>
  );
}

function MissingForecast({ weather }: { weather: Exclude<WeatherState, { status: 'ready' }> }) {
  const { t } = useTranslation();
  const { onAccent } = usePalette();
  const isFailed = weather.status === 'failed';
  return (
    <View style={styles.notice}>
      <Icon name={isFailed ? 'cloud-offline-outline' : 'partly-sunny'} size={88} color={onAccent} />
      <TvText variant="heading" tone="onAccent" isCentered>
        {t(`tv.weather.${weather.status}`)}
      </TvText>
      <TvText variant="caption" tone="onAccent" isCentered>
        {isFailed && t(`weather.failures.${weather.reason}`)}
        {weather.status === 'noLocation' && t('tv.weather.hint')}
      </TvText>
    </View>
  );
}

export function WeatherTile() {
  const weather = useWeather();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNight = weather.status === 'ready' && !weather.snapshot.current.isDay;
  return (
    <>
      <Focusable role="button" onPress={() => setIsPickerOpen(true)} style={styles.focusRing}>
        {(isFocused) => (
          <LinearGradient colors={skyGradients[isNight ? 'night' : 'day']} style={styles.sky}>
            {weather.status === 'ready' ? (
              <Forecast snapshot={weather.snapshot} now={weather.now} isFocused={isFocused} />
            ) : (
              <MissingForecast weather={weather} />
            )}
          </LinearGradient>
        )}
      </Focusable>
      {isPickerOpen && <CityPicker onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  focusRing: {
    flex: 1,
    margin: -FOCUS_RING_WIDTH,
    padding: FOCUS_RING_WIDTH,
    borderRadius: tvCornerRadius.card + FOCUS_RING_WIDTH,
  },
  sky: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 34,
    paddingVertical: 26,
    borderRadius: tvCornerRadius.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: tvSpace.sm },
  shrink: { flexShrink: 1 },
  outlook: { textAlign: 'right' },
  hour: { alignItems: 'center', gap: tvSpace.xs },
  notice: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: tvSpace.sm },
});
