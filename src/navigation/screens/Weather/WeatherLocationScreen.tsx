import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';

import { Card } from '../../../components/UI/Card';
import { InlineNotice } from '../../../components/UI/InlineNotice';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { SearchField } from '../../../components/UI/SearchField';
import { Section } from '../../../components/UI/Section';
import { WeatherCredit } from '../../../components/Weather/WeatherCredit';
import {
  listLargestCities,
  loadCityList,
  searchCities,
  type NamedLocation,
} from '../../../domain/areas/weather/cities';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useRuntime';
import { useChooseWeatherLocation } from '../../../hooks/useWeather';
import { chosenCityValue } from '../../../services/weather/weatherValues';

function CurrentChoice({ onChooseDevice }: { onChooseDevice(): void }) {
  const { t, settings } = useEnvironment();
  const { permissions } = useServices();
  const { status, request, openSettings } = usePermission('location');
  const [city] = useDeviceValue(chosenCityValue);

  // A refusal keeps the chosen city and leaves the user here, where they can choose one.
  async function chooseDevice() {
    if (status === 'undetermined') await request();
    if ((await permissions.getStatus('location')) === 'granted') onChooseDevice();
  }

  return (
    <RowGroup>
      {status !== 'unavailable' && (
        <Row
          area="weather"
          icon="navigate-outline"
          title={t('weather.location.useDevice')}
          subtitle={t(status === 'denied' ? 'permissionStates.enableInSettings' : 'weather.location.privacy')}
          detail={!city && status === 'granted' ? t('weather.location.inUse') : undefined}
          onPress={status === 'denied' ? openSettings : chooseDevice}
        />
      )}
      {city && (
        <Row
          area="weather"
          icon="location-outline"
          title={city.names[settings.language]}
          detail={t('weather.location.inUse')}
        />
      )}
    </RowGroup>
  );
}

export function WeatherLocationScreen() {
  const { t, settings } = useEnvironment();
  const { getRegion } = useServices();
  const navigation = useNavigation();
  const chooseLocation = useChooseWeatherLocation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const cities = useMemo(
    () =>
      query
        ? searchCities(loadCityList(), query)
        : listLargestCities(loadCityList(), getRegion().countryCode),
    [query, getRegion],
  );

  function chooseAndClose(city: NamedLocation | null) {
    chooseLocation(city);
    navigation.goBack();
  }

  const cityRows = (
    <RowGroup>
      {cities.map((city, index) => (
        <Row
          key={index}
          title={city.names[settings.language]}
          subtitle={city.regionNames[settings.language]}
          onPress={() => chooseAndClose(city)}
        />
      ))}
    </RowGroup>
  );

  return (
    <Page
      title={t('weather.location.title')}
      toolbar={<SearchField placeholder={t('weather.location.search')} value={text} onChangeText={setText} />}
    >
      <PageScroll>
        {!query && <CurrentChoice onChooseDevice={() => chooseAndClose(null)} />}
        {!query && cities.length > 0 ? (
          <Section title={t('weather.location.choose')}>{cityRows}</Section>
        ) : (
          cityRows
        )}
        {query !== '' && cities.length === 0 && (
          <Card variant="muted">
            <InlineNotice message={t('weather.location.noMatch')} />
          </Card>
        )}
        <WeatherCredit source="cities" />
      </PageScroll>
    </Page>
  );
}
