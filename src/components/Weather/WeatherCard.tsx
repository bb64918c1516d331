import { useNavigation } from '@react-navigation/native';

import {
  describeOutlook,
  describeTemperatureRange,
  formatTemperature,
} from '../../domain/areas/weather/formatWeather';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenDestination } from '../../hooks/useOpenDestination';
import { useRefreshWeather, useWeather } from '../../hooks/useWeather';
import { joinDetails } from '../../utils/text';
import { AreaCard } from '../Areas/AreaCard';
import { InlineNotice } from '../UI/InlineNotice';
import { Skeleton } from '../UI/Skeleton';
import { Touchable } from '../UI/Touchable';
import { WeatherPanel } from './WeatherPanel';

export function WeatherCard() {
  const environment = useEnvironment();
  const { t, formatter } = environment;
  const navigation = useNavigation();
  const openDestination = useOpenDestination();
  const weather = useWeather();
  const refresh = useRefreshWeather();

  if (weather.status === 'ready') {
    const { snapshot, now, failureReason } = weather;
    const label = joinDetails(
      t('areas.weather'),
      snapshot.cityName,
      formatTemperature(environment, snapshot.current.temperature),
      describeOutlook(environment, snapshot),
      describeTemperatureRange(environment, snapshot),
      t('weather.updated', { age: formatter.formatAge(new Date(snapshot.fetchedAt), now) }),
    );
    return (
      <Touchable
        testID="card-weather"
        aria-label={label}
        onPress={() => openDestination({ type: 'area', area: 'weather' })}
      >
        <WeatherPanel snapshot={snapshot} now={now} isOffline={failureReason !== null} />
      </Touchable>
    );
  }
  return (
    <AreaCard area="weather">
      {weather.status === 'loading' && <Skeleton variant="inline" />}
      {weather.status === 'noLocation' && (
        <InlineNotice
          message={t('common.nothingYet')}
          action={{ label: t('weather.location.set'), onPress: () => navigation.navigate('WeatherLocation') }}
        />
      )}
      {weather.status === 'failed' && (
        <InlineNotice
          message={t(`weather.failures.${weather.reason}`)}
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      )}
    </AreaCard>
  );
}
