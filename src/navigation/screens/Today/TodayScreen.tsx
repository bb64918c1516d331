import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { TodayInsights } from '../../../components/Insights/TodayInsights';
import { IconButton } from '../../../components/UI/IconButton';
import { Page, PageScroll } from '../../../components/UI/Page';
import { SegmentedControl } from '../../../components/UI/SegmentedControl';
import { getHorizonRange, HORIZONS, type Horizon } from '../../../domain/dates/horizon';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useLayoutClass } from '../../../hooks/useLayout';
import { space } from '../../../theme/measurements';
import { capitalizeText } from '../../../utils/text';
import { AreaCards } from './AreaCards';
import { HorizonAgenda } from './HorizonAgenda';

const COMPACT_HEADER_OFFSET = 40;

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
  const layoutClass = useLayoutClass();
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
                <AreaCards part={layoutClass === 'phone' ? 'all' : 'last'} />
              </>
            }
            onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > COMPACT_HEADER_OFFSET)}
          />
        </View>
        {layoutClass !== 'phone' && (
          <View style={layoutClass === 'desktop' ? styles.wideCards : styles.cards}>
            <PageScroll>
              <AreaCards part="first" columnCount={layoutClass === 'desktop' ? 2 : 1} />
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
  cards: { flex: 1, marginLeft: -space.lg },
  wideCards: { flex: 2, marginLeft: -space.lg },
});
