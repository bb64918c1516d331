import { StyleSheet, View } from 'react-native';

import { ConditionIcon } from '../components/Weather/ConditionIcon';
import { formatTemperature } from '../domain/areas/weather/formatWeather';
import type { DailyWeather } from '../domain/areas/weather/types';
import type { LocalDate } from '../domain/dates/localDate';
import type { BoardDay } from '../domain/tv/loadBoard';
import { useEnvironment } from '../hooks/useEnvironment';
import { useWeather } from '../hooks/useWeather';
import { tvSpace } from '../theme/tv';
import { BoardCard } from './BoardCard';
import { TvText } from './TvText';

function DayHeader({ date, forecast }: { date: LocalDate; forecast?: DailyWeather }) {
  const environment = useEnvironment();
  const { formatter } = environment;
  return (
    <View style={styles.header}>
      <TvText role="heading" variant="heading" numberOfLines={1}>
        {formatter.formatDay(date)}
      </TvText>
      <View style={styles.details}>
        <TvText variant="caption" tone="secondaryText" style={styles.date}>
          {formatter.formatDate(date, 'short')}
        </TvText>
        {forecast && (
          <>
            <ConditionIcon weatherCode={forecast.weatherCode} size={30} />
            <TvText variant="caption" weight="semibold">
              {formatTemperature(environment, forecast.tempHigh)}
            </TvText>
          </>
        )}
      </View>
    </View>
  );
}

export function WeekBoard({ days }: { days: BoardDay[] }) {
  const { t } = useEnvironment();
  const weather = useWeather();
  const forecasts = weather.status === 'ready' ? weather.snapshot.daily : [];
  return (
    <>
      <View style={styles.days}>
        {days.map(({ date, rows }) => (
          <BoardCard
            key={date}
            isNarrow
            rows={rows}
            emptyMessage={t('tv.emptyDay')}
            header={<DayHeader date={date} forecast={forecasts.find((day) => day.date === date)} />}
          />
        ))}
      </View>
      {forecasts.length > 0 && (
        <TvText variant="caption" tone="secondaryText">
          {t('weather.credits.forecast')}
        </TvText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  days: { flex: 1, flexDirection: 'row', gap: tvSpace.sm },
  header: { padding: tvSpace.sm },
  details: { height: 36, flexDirection: 'row', alignItems: 'center', gap: tvSpace.xs },
  date: { flex: 1 },
});
