import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/UI/Button';
import { IconButton } from '../../../components/UI/IconButton';
import { Notice } from '../../../components/UI/Notice';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Section } from '../../../components/UI/Section';
import { SegmentedControl } from '../../../components/UI/SegmentedControl';
import { Skeleton } from '../../../components/UI/Skeleton';
import { Stack } from '../../../components/UI/Stack';
import { ActionBanner } from '../../../components/Weather/ActionBanner';
import { CurrentConditions } from '../../../components/Weather/CurrentConditions';
import { DailyForecast } from '../../../components/Weather/DailyForecast';
import { HourlyForecast } from '../../../components/Weather/HourlyForecast';
import { WeatherCredit } from '../../../components/Weather/WeatherCredit';
import { WeatherRules } from '../../../components/Weather/WeatherRules';
import { UNIT_SYSTEMS } from '../../../domain/settings';
import { useSettings, useUpdatePreferences } from '../../../hooks/useEnvironment';
import { usePermission } from '../../../hooks/usePermission';
import { useRefreshWeather, useWeather, type WeatherState } from '../../../hooks/useWeather';

function NoLocationNotice({ onChooseCity }: { onChooseCity(): void }) {
  const { t } = useTranslation();
  const { status, request, openSettings } = usePermission('location');
  const canAsk = status === 'undetermined';
  return (
    <Notice area="weather" message={t(canAsk ? 'weather.location.empty' : 'weather.location.denied')}>
      <Stack gap="xs">
        {canAsk && <Button label={t('weather.location.useDevice')} onPress={request} />}
        <Button
          label={t('weather.location.choose')}
          variant={canAsk ? 'plain' : 'primary'}
          onPress={onChooseCity}
        />
        {status === 'denied' && (
          <Button label={t('permissionStates.enableInSettings')} variant="plain" onPress={openSettings} />
        )}
      </Stack>
    </Notice>
  );
}

function Forecast({ weather, onRetry }: { weather: WeatherState & { status: 'ready' }; onRetry(): void }) {
  const { t } = useTranslation();
  const { snapshot, now, failureReason } = weather;
  return (
    <>
      {failureReason && (
        <ActionBanner
          icon="cloud-offline-outline"
          message={t(`weather.failures.${failureReason}`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      <CurrentConditions snapshot={snapshot} now={now} />
      <HourlyForecast snapshot={snapshot} />
      <DailyForecast days={snapshot.daily} />
    </>
  );
}

function UnitsSection() {
  const { t } = useTranslation();
  const { units } = useSettings();
  const updatePreferences = useUpdatePreferences();
  return (
    <Section title={t('weather.units.title')}>
      <SegmentedControl
        accessibilityLabel={t('weather.units.title')}
        options={UNIT_SYSTEMS}
        value={units}
        getLabel={(system) => t(`weather.units.${system}`)}
        onChange={(system) => updatePreferences({ units: system })}
      />
    </Section>
  );
}

export function WeatherScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const weather = useWeather();
  const refresh = useRefreshWeather();
  const openLocation = () => navigation.navigate('WeatherLocation');

  return (
    <Page
      title={t('areas.weather')}
      actions={
        <IconButton
          icon="location-outline"
          accessibilityLabel={t('weather.location.change')}
          onPress={openLocation}
        />
      }
    >
      {weather.status === 'loading' ? (
        <Skeleton />
      ) : (
        <PageScroll onRefresh={refresh}>
          {weather.status === 'noLocation' && <NoLocationNotice onChooseCity={openLocation} />}
          {weather.status === 'failed' && (
            <Notice
              icon="cloud-offline-outline"
              title={t('weather.failures.title')}
              message={t(`weather.failures.${weather.reason}`)}
              action={{ label: t('common.retry'), onPress: refresh }}
            />
          )}
          {weather.status === 'ready' && <Forecast weather={weather} onRetry={refresh} />}
          <WeatherRules days={weather.status === 'ready' ? weather.snapshot.daily : []} />
          {weather.status === 'ready' && (
            <>
              <UnitsSection />
              <View>
                <WeatherCredit source="forecast" />
                <WeatherCredit source="cities" />
              </View>
            </>
          )}
        </PageScroll>
      )}
    </Page>
  );
}
