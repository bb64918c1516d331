import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TodayInsights } from '../../../components/Insights/TodayInsights';
import { IconButton } from '../../../components/UI/IconButton';
import { Page, PageScroll } from '../../../components/UI/Page';
import { SegmentedControl } from '../../../components/UI/SegmentedControl';
import { getHorizonRange, HORIZONS, type Horizon } from '../../../domain/dates/horizon';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useIsWide } from '../../../hooks/useLayout';
import { space } from '../../../theme/measurements';
import { capitalizeText } from '../../../utils/text';
import { AreaCards } from './AreaCards';
import { HorizonAgenda } from './HorizonAgenda';

const COMPACT_HEADER_OFFSET = 40;
// Fits the sidebar and three columns that are each as wide as a phone.
const MIN_THREE_COLUMN_WIDTH = 1340;

// One element, so that it does not render again on a change of horizon.
const INSIGHTS = (
  <ErrorBoundary fallback={null}>
    <TodayInsights />
  </ErrorBoundary>
);

export function TodayScreen() {
  const { t, formatter, today } = useEnvironment();
  const navigation = useNavigation();
  const [selectedHorizon, setHorizon] = useState<Horizon>('today');
  // The control and the title change at once, and the list follows.
  const horizon = useDeferredValue(selectedHorizon);
  const [isScrolled, setIsScrolled] = useState(false);
  const isWide = useIsWide();
  const cardColumnCount = useWindowDimensions().width >= MIN_THREE_COLUMN_WIDTH ? 2 : 1;
  const range = useMemo(() => getHorizonRange(horizon, today), [horizon, today]);

  return (
    <Page
      title={t(`today.horizons.${selectedHorizon}`)}
      eyebrow={
        horizon === 'today'
          ? capitalizeText(formatter.formatDate(today, 'weekdayLong'))
          : formatter.formatDateRange(range)
      }
      isScrolled={isScrolled}
      isFullWidth
      actions={
        <>
          <IconButton
            icon="search-outline"
            accessibilityLabel={t('common.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon="settings-outline"
            accessibilityLabel={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <View style={styles.columns}>
        <View style={styles.agenda}>
          <HorizonAgenda
            horizon={horizon}
            range={range}
            header={
              <SegmentedControl
                accessibilityLabel={t('today.horizon')}
                options={HORIZONS}
                value={selectedHorizon}
                getLabel={(option) => t(`today.horizons.${option}`)}
                onChange={setHorizon}
              />
            }
            footer={
              <>
                {INSIGHTS}
                <AreaCards part={isWide ? 'last' : 'all'} />
              </>
            }
            onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > COMPACT_HEADER_OFFSET)}
          />
        </View>
        {isWide && (
          <View style={[styles.cards, { flex: cardColumnCount }]}>
            <PageScroll>
              <AreaCards part="first" columnCount={cardColumnCount} />
            </PageScroll>
          </View>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  agenda: { flex: 1 },
  cards: { marginLeft: -space.lg },
});
