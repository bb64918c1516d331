import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppIcon } from '../../../components/UI/AppIcon';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { Stack } from '../../../components/UI/Stack';
import { Typography } from '../../../components/UI/Typography';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useServices } from '../../../hooks/useRuntime';
import { space } from '../../../theme/measurements';

const CREDITS = [
  { key: 'forecast', name: 'Open-Meteo.com', url: 'https://open-meteo.com' },
  { key: 'cities', name: 'GeoNames', url: 'https://www.geonames.org' },
  { key: 'typeface', name: 'Inter', url: 'https://rsms.me/inter' },
  { key: 'icons', name: 'Ionicons', url: 'https://ionic.io/ionicons' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const openUrl = useOpenUrl();
  return (
    <Page title={t('settings.about.title')}>
      <PageScroll>
        <Stack gap="sm" style={styles.identity}>
          <AppIcon size={84} />
          <Typography variant="title">Mirador</Typography>
          <Typography variant="caption" tone="secondaryText">
            {t('settings.about.version', { version: appVersion })}
          </Typography>
          <Typography tone="secondaryText" isCentered>
            {t('settings.about.description')}
          </Typography>
        </Stack>
        <Section title={t('settings.about.credits')}>
          <RowGroup>
            {CREDITS.map(({ key, name, url }) => (
              <Row
                key={key}
                title={name}
                subtitle={t(`settings.about.creditDetails.${key}`)}
                hasChevron
                onPress={() => openUrl(url)}
              />
            ))}
          </RowGroup>
        </Section>
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', padding: space.lg },
});
