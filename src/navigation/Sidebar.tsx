import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../components/UI/Button';
import { Icon } from '../components/UI/Icon';
import { IconButton } from '../components/UI/IconButton';
import { Touchable } from '../components/UI/Touchable';
import { Typography } from '../components/UI/Typography';
import type { AreaKey } from '../domain/areas/areaKeys';
import { useSettings } from '../hooks/useEnvironment';
import { useLayoutClass } from '../hooks/useLayout';
import { areaIcons, type IconName } from '../theme/icons';
import { cornerRadius, MIN_TOUCH_SIZE, space } from '../theme/measurements';
import { createStyleHook, usePalette } from '../theme/theme';
import type { RouteParams } from './routeDefinition';
import { isTabSelected, selectTab, TABS } from './tabs';

interface SidebarItemProps {
  label: string;
  icon: IconName;
  color?: string;
  isSelected: boolean;
  onPress(): void;
}

function SidebarItem({ label, icon, color, isSelected, onPress }: SidebarItemProps) {
  const styles = useStyles();
  const isRail = useLayoutClass() === 'tablet';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isRail && styles.railItem, isSelected && styles.selectedItem]}
    >
      <Icon name={icon} color={color} />
      <Typography
        variant={isRail ? 'micro' : 'label'}
        weight={isSelected ? 'semibold' : 'regular'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

/** The area that is open in the Areas tab, when that tab is selected. */
function getOpenArea({ state }: BottomTabBarProps): AreaKey | undefined {
  const tab = state.routes[state.index];
  if (tab?.name !== 'AreasTab') return undefined;
  // Until its stack changes, a tab keeps the state that it was opened with in its parameters.
  const stack = tab.state ?? (tab.params as Pick<typeof tab, 'state'> | undefined)?.state;
  const route = stack?.routes[1];
  return route?.name === 'Area' ? (route.params as RouteParams['Area']).area : undefined;
}

/** Replaces the tab bar in a wide window: a rail on a tablet, and a full sidebar on a desktop. */
export function Sidebar(props: BottomTabBarProps) {
  const { navigation, insets } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { enabledAreas } = useSettings();
  const isRail = useLayoutClass() === 'tablet';
  const openArea = getOpenArea(props);
  const openCapture = () => navigation.navigate('Capture');

  function selectArea(area: AreaKey) {
    navigation.navigate('AreasTab', {
      state: { index: 1, routes: [{ name: 'Areas' }, { name: 'Area', params: { area } }] },
    });
  }

  return (
    <View
      testID="sidebar"
      style={[styles.sidebar, isRail && styles.rail, { paddingTop: insets.top + space.lg }]}
    >
      <View style={isRail ? styles.railCapture : styles.capture}>
        {isRail ? (
          <IconButton
            icon="add"
            variant="primary"
            accessibilityLabel={t('tabs.capture')}
            onPress={openCapture}
          />
        ) : (
          <Button icon="add" label={t('tabs.capture')} onPress={openCapture} />
        )}
      </View>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.items, { paddingBottom: insets.bottom + space.lg }]}
      >
        <View role="tablist">
          {TABS.map((tab) => {
            const isSelected = isTabSelected(props, tab) && openArea === undefined;
            return (
              <SidebarItem
                key={tab.name}
                label={t(`tabs.${tab.label}`)}
                icon={isSelected ? tab.icon : `${tab.icon}-outline`}
                isSelected={isSelected}
                onPress={() => selectTab(props, tab)}
              />
            );
          })}
          <View style={styles.divider} />
          {enabledAreas
            .filter((area) => area !== 'calendar')
            .map((area) => (
              <SidebarItem
                key={area}
                label={t(`areas.${area}`)}
                icon={areaIcons[area]}
                color={palette.areas[area]}
                isSelected={area === openArea}
                onPress={() => selectArea(area)}
              />
            ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  sidebar: {
    width: 232,
    gap: space.md,
    backgroundColor: palette.card,
    borderRightWidth: 1,
    borderRightColor: palette.outline,
  },
  rail: { width: 104 },
  capture: { paddingHorizontal: space.md },
  railCapture: { alignItems: 'center' },
  items: { paddingHorizontal: 6 },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: cornerRadius.tile,
  },
  railItem: {
    minHeight: 50,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 0,
  },
  selectedItem: { backgroundColor: palette.muted },
  label: { flexShrink: 1 },
  divider: { height: 1, margin: space.sm, backgroundColor: palette.outline },
}));
