import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { formatTemperature } from '../../domain/areas/weather/formatWeather';
import type { DailyWeather } from '../../domain/areas/weather/types';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { cornerRadius, MIN_ROW_HEIGHT, space } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { temperatureGradient } from '../../theme/weather';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';
import { Typography } from '../UI/Typography';
import { ConditionIcon } from './ConditionIcon';
import { describeForecastEntry } from './describeForecastEntry';
import { RainChance } from './RainChance';

interface DayRowProps {
  day: DailyWeather;
  /** The lowest and highest temperature of all the days, which the bars share as their scale. */
  scale: { minimum: number; maximum: number };
}

function TemperatureBar({ day: { tempLow, tempHigh }, scale }: DayRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {tempLow !== null && tempHigh !== null && (
        <>
          <View style={{ flex: tempLow - scale.minimum }} />
          <LinearGradient
            colors={temperatureGradient}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={[styles.bar, { flex: Math.max(1, tempHigh - tempLow) }]}
          />
          <View style={{ flex: scale.maximum - tempHigh }} />
        </>
      )}
    </View>
  );
}

function DayRow({ day, scale }: DayRowProps) {
  const environment = useEnvironment();
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const dayName = environment.formatter.formatDay(day.date);
  const low = formatTemperature(environment, day.tempLow);
  const high = formatTemperature(environment, day.tempHigh);
  const label = describeForecastEntry(
    environment,
    day,
    dayName,
    environment.t('weather.highAndLow', { high, low }),
  );
  return (
    <View accessible role="img" aria-label={label} style={[styles.row, isStacked && styles.stackedRow]}>
      <Typography style={isStacked ? styles.stackedDay : styles.day}>{dayName}</Typography>
      <View style={[styles.condition, isStacked && styles.stackedCondition]}>
        <ConditionIcon weatherCode={day.weatherCode} />
        <RainChance value={day.rainChance} />
      </View>
      <Typography tone="secondaryText" isTabular style={styles.temperature}>
        {low}
      </Typography>
      <TemperatureBar day={day} scale={scale} />
      <Typography weight="semibold" isTabular style={styles.temperature}>
        {high}
      </Typography>
    </View>
  );
}

export function DailyForecast({ days }: { days: readonly DailyWeather[] }) {
  const { t } = useEnvironment();
  if (days.length === 0) return null;
  const temperatures = days.flatMap((day) => [day.tempLow, day.tempHigh]).filter((value) => value !== null);
  const scale = { minimum: Math.min(...temperatures), maximum: Math.max(...temperatures) };
  return (
    <Section title={t('weather.nextDays')}>
      <RowGroup>
        {days.map((day) => (
          <DayRow key={day.date} day={day} scale={scale} />
        ))}
      </RowGroup>
    </Section>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  day: { flex: 1, minWidth: 88 },
  stackedRow: { flexWrap: 'wrap' },
  stackedDay: { width: '100%' },
  stackedCondition: { minWidth: 60 },
  condition: { minWidth: 32, alignItems: 'center' },
  temperature: { minWidth: 30, textAlign: 'right' },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    borderRadius: cornerRadius.full,
    backgroundColor: palette.outline,
  },
  bar: { borderRadius: cornerRadius.full },
}));
