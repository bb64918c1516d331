import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/UI/Icon';
import { Touchable } from '../components/UI/Touchable';
import { Typography } from '../components/UI/Typography';
import { cornerRadius, space, TAB_BAR_HEIGHT } from '../theme/measurements';
import { createStyleHook, usePalette } from '../theme/theme';
import { isTabSelected, selectTab, TABS, type Tab } from './tabs';

export function TabBar(props: BottomTabBarProps) {
  const { navigation, insets } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();

  function renderTab(tab: Tab) {
    const { name, label, icon } = tab;
    const isSelected = isTabSelected(props, tab);
    return (
      <Touchable
        key={name}
        role="tab"
        aria-label={t(`tabs.${label}`)}
        aria-selected={isSelected}
        onPress={() => selectTab(props, tab)}
        style={styles.tab}
      >
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={24}
          color={isSelected ? palette.text : palette.secondaryText}
        />
        <Typography
          variant="micro"
          weight={isSelected ? 'medium' : 'regular'}
          tone={isSelected ? 'text' : 'secondaryText'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {t(`tabs.${label}`)}
        </Typography>
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" testID="tab-bar" style={styles.tabs}>
        {TABS.slice(0, 2).map(renderTab)}
        <View style={styles.tab} />
        {TABS.slice(2).map(renderTab)}
      </View>
      <Touchable
        aria-label={t('tabs.capture')}
        onPress={() => navigation.navigate('Capture')}
        style={styles.capture}
      >
        <Icon name="add" size={28} color={palette.onPrimary} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { backgroundColor: palette.background, borderTopWidth: 1, borderTopColor: palette.outline },
  tabs: { height: TAB_BAR_HEIGHT, flexDirection: 'row', paddingHorizontal: space.xs },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  capture: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
    backgroundColor: palette.primary,
  },
}));
