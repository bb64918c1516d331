import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AreaTile } from '../../../components/Areas/AreaTile';
import { Columns } from '../../../components/UI/Columns';
import { Icon } from '../../../components/UI/Icon';
import { IconButton } from '../../../components/UI/IconButton';
import { Notice } from '../../../components/UI/Notice';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Touchable } from '../../../components/UI/Touchable';
import { Typography } from '../../../components/UI/Typography';
import { useSettings } from '../../../hooks/useEnvironment';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useIsWide } from '../../../hooks/useLayout';
import { cornerRadius, space } from '../../../theme/measurements';
import { createStyleHook } from '../../../theme/theme';
import { splitIntoChunks } from '../../../utils/collections';

function useColumnCount(): number {
  const isWide = useIsWide();
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  if (isNarrow || isLargeText) return 1;
  return isWide ? 3 : 2;
}

export function AreasScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { enabledAreas } = useSettings();
  const columnCount = useColumnCount();
  const arrangeAction = { label: t('areasTab.arrange'), onPress: () => navigation.navigate('AreaSettings') };
  return (
    <Page
      title={t('tabs.areas')}
      actions={
        <IconButton
          icon="options-outline"
          accessibilityLabel={arrangeAction.label}
          onPress={arrangeAction.onPress}
        />
      }
    >
      <PageScroll>
        <Touchable onPress={() => navigation.navigate('Search')} style={styles.search}>
          <Icon name="search-outline" />
          <Typography tone="secondaryText">{t('areasTab.search')}</Typography>
        </Touchable>
        {enabledAreas.length === 0 && (
          <Notice icon="grid-outline" message={t('areasTab.allOff')} action={arrangeAction} />
        )}
        {splitIntoChunks(enabledAreas, columnCount).map((areas) => (
          <Columns key={areas.join()}>
            {areas.map((area) => (
              <AreaTile key={area} area={area} isFullWidth={columnCount === 1} />
            ))}
            {Array.from({ length: columnCount - areas.length }, (_, index) => (
              <View key={index} />
            ))}
          </Columns>
        ))}
      </PageScroll>
    </Page>
  );
}

const useStyles = createStyleHook((palette) => ({
  search: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: cornerRadius.full,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
