import { useMemo, useState } from 'react';
import { Modal, ScrollView, TextInput, View } from 'react-native';

import { listLargestCities, loadCityList, searchCities, type City } from '../domain/areas/weather/cities';
import { useEnvironment } from '../hooks/useEnvironment';
import { useServices } from '../hooks/useRuntime';
import { useChooseWeatherLocation } from '../hooks/useWeather';
import { createStyleHook, usePalette } from '../theme/theme';
import { tvCornerRadius, tvSpace, tvTextStyles } from '../theme/tv';
import { Focusable } from './Focusable';
import { TvButton } from './TvButton';
import { TvScreen } from './TvScreen';
import { TvText } from './TvText';

export function CityPicker({ onClose }: { onClose(): void }) {
  const styles = useStyles();
  const { secondaryText } = usePalette();
  const { t, settings } = useEnvironment();
  const { countryCode } = useServices().getRegion();
  const chooseLocation = useChooseWeatherLocation();
  const [text, setText] = useState('');
  const query = text.trim();
  const cities = useMemo(
    () => (query ? searchCities(loadCityList(), query) : listLargestCities(loadCityList(), countryCode)),
    [query, countryCode],
  );

  function chooseCity(city: City) {
    chooseLocation(city);
    onClose();
  }

  // On tvOS, the remote's Back button calls `onRequestClose`.
  return (
    <Modal aria-label={t('weather.location.choose')} onRequestClose={onClose}>
      <TvScreen>
        <TvText role="heading" variant="display">
          {t('weather.location.choose')}
        </TvText>
        <View style={styles.toolbar}>
          <TextInput
            aria-label={t('weather.location.search')}
            placeholder={t('weather.location.search')}
            placeholderTextColor={secondaryText}
            autoCorrect={false}
            value={text}
            onChangeText={setText}
            style={styles.field}
          />
          <TvButton label={t('common.cancel')} onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={styles.cities}>
          {cities.map((city, index) => (
            <Focusable key={index} role="button" onPress={() => chooseCity(city)} style={styles.city}>
              <TvText variant="heading" numberOfLines={1}>
                {city.names[settings.language]}
              </TvText>
              <TvText variant="caption" tone="secondaryText" numberOfLines={1}>
                {city.regionNames[settings.language]}
              </TvText>
            </Focusable>
          ))}
          {query !== '' && cities.length === 0 && (
            <TvText tone="secondaryText">{t('weather.location.noMatch')}</TvText>
          )}
        </ScrollView>
        <TvText variant="caption" tone="secondaryText">
          {t('weather.credits.cities')}
        </TvText>
      </TvScreen>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  toolbar: { flexDirection: 'row', gap: tvSpace.md },
  field: {
    ...tvTextStyles.body,
    flex: 1,
    paddingHorizontal: tvSpace.lg,
    borderRadius: tvCornerRadius.row,
    color: palette.text,
    backgroundColor: palette.muted,
  },
  cities: { flexDirection: 'row', flexWrap: 'wrap', gap: tvSpace.md },
  city: {
    width: 425,
    padding: tvSpace.lg,
    borderWidth: 2,
    borderColor: palette.outline,
    borderRadius: tvCornerRadius.row,
    backgroundColor: palette.card,
  },
}));
