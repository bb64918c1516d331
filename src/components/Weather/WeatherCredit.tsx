import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { MIN_TOUCH_SIZE } from '../../theme/measurements';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

const CREDIT_URLS = { forecast: 'https://open-meteo.com/', cities: 'https://www.geonames.org/' };

/** Both licences (CC BY 4.0) require a link beside their data. */
export function WeatherCredit({ source }: { source: keyof typeof CREDIT_URLS }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(CREDIT_URLS[source])} style={styles.link}>
      <Typography variant="caption" tone="secondaryText" isCentered style={styles.text}>
        {t(`weather.credits.${source}`)}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
