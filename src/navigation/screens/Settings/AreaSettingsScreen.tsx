import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ReorderableRows } from '../../../components/Settings/ReorderableRows';
import { Footnote } from '../../../components/UI/Footnote';
import { IconButton } from '../../../components/UI/IconButton';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { SegmentedControl } from '../../../components/UI/SegmentedControl';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import type { AreaKey } from '../../../domain/areas/areaKeys';
import { useEnvironment, useUpdatePreferences } from '../../../hooks/useEnvironment';

const MODES = ['visibility', 'order'] as const;
// Below this width, the longest area name does not fit between an icon and two buttons.
const MIN_ICON_ROW_WIDTH = 360;

function VisibilityRows() {
  const { t, settings } = useEnvironment();
  const updatePreferences = useUpdatePreferences();
  const { areaOrder, enabledAreas } = settings;

  function setAreaEnabled(area: AreaKey, isEnabled: boolean) {
    updatePreferences({
      disabledAreas: areaOrder.filter((key) => (key === area ? !isEnabled : !enabledAreas.includes(key))),
    });
  }

  return (
    <RowGroup>
      {areaOrder.map((area) => (
        <SwitchRow
          key={area}
          area={area}
          title={t(`areas.${area}`)}
          isOn={enabledAreas.includes(area)}
          onChange={(isOn) => setAreaEnabled(area, isOn)}
        />
      ))}
    </RowGroup>
  );
}

function OrderRows() {
  const { t, settings } = useEnvironment();
  const updatePreferences = useUpdatePreferences();
  const { areaOrder, enabledAreas } = settings;
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_ICON_ROW_WIDTH;

  function moveArea(area: AreaKey, index: number) {
    const otherAreas = enabledAreas.filter((key) => key !== area);
    const disabledAreas = areaOrder.filter((key) => !enabledAreas.includes(key));
    updatePreferences({
      areaOrder: [...otherAreas.slice(0, index), area, ...otherAreas.slice(index), ...disabledAreas],
    });
  }

  function renderArea(area: AreaKey, index: number) {
    const name = t(`areas.${area}`);
    return (
      <Row
        area={hasIcons ? area : undefined}
        title={name}
        trailingControl={
          <View style={styles.buttons}>
            <IconButton
              icon="arrow-up"
              accessibilityLabel={t('settings.areas.moveUp', { name })}
              isDisabled={index === 0}
              onPress={() => moveArea(area, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              accessibilityLabel={t('settings.areas.moveDown', { name })}
              isDisabled={index === enabledAreas.length - 1}
              onPress={() => moveArea(area, index + 1)}
            />
          </View>
        }
      />
    );
  }

  return <ReorderableRows items={enabledAreas} renderItem={renderArea} onMove={moveArea} />;
}

export function AreaSettingsScreen() {
  const { t } = useEnvironment();
  const [mode, setMode] = useState<(typeof MODES)[number]>('visibility');
  return (
    <Page
      title={t('tabs.areas')}
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('areasTab.arrange')}
          options={MODES}
          value={mode}
          getLabel={(option) => t(`settings.areas.modes.${option}`)}
          onChange={setMode}
        />
      }
    >
      <PageScroll>
        <Footnote>{t(`settings.areas.footnotes.${mode}`)}</Footnote>
        {mode === 'visibility' ? <VisibilityRows /> : <OrderRows />}
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
