import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { AgendaFailure } from '../../../components/Agenda/AgendaFailure';
import { AgendaRow } from '../../../components/Agenda/AgendaRow';
import { TodayInsights } from '../../../components/Insights/TodayInsights';
import { LoadStrip } from '../../../components/Today/LoadStrip';
import { NeedsYou } from '../../../components/Today/NeedsYou';
import { useTimelineSections } from '../../../components/Today/useTimelineSections';
import { Card } from '../../../components/UI/Card';
import { IconButton } from '../../../components/UI/IconButton';
import { InlineNotice } from '../../../components/UI/InlineNotice';
import { Page, PageScroll } from '../../../components/UI/Page';
import { RecordList } from '../../../components/UI/RecordList';
import { SegmentedControl } from '../../../components/UI/SegmentedControl';
import { Skeleton } from '../../../components/UI/Skeleton';
import { FailedVoiceActions } from '../../../components/Voice/FailedVoiceActions';
import { listAttentionItems } from '../../../domain/agenda/agendaItem';
import { buildTimeline } from '../../../domain/agenda/timeline';
import { getHorizonRange, HORIZONS, type Horizon } from '../../../domain/dates/horizon';
import { useAgenda } from '../../../hooks/useAgenda';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useLayoutClass } from '../../../hooks/useLayout';
import { space } from '../../../theme/measurements';
import { capitalizeText } from '../../../utils/text';
import { AreaCards } from './AreaCards';

const COMPACT_HEADER_OFFSET = 40;

// One element, so that it does not render again with the timeline.
const INSIGHTS = (
  <ErrorBoundary fallback={null}>
    <TodayInsights />
  </ErrorBoundary>
);

export function TodayScreen() {
  const { t, formatter, today } = useEnvironment();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [selectedHorizon, setHorizon] = useState<Horizon>('today');
  // The control and the title change at once, and the list follows.
  const horizon = useDeferredValue(selectedHorizon);
  const [isScrolled, setIsScrolled] = useState(false);
  const layoutClass = useLayoutClass();
  const isToday = horizon === 'today';
  const range = useMemo(() => getHorizonRange(horizon, today), [horizon, today]);
  const agenda = useAgenda(range);
  const periods = useMemo(
    () => (isToday ? [] : buildTimeline(agenda.items, horizon, range)),
    [agenda.items, horizon, isToday, range],
  );
  const sections = useTimelineSections(horizon, periods);

  const header = (
    <>
      <SegmentedControl
        accessibilityLabel={t('today.horizon')}
        options={HORIZONS}
        value={selectedHorizon}
        getLabel={(option) => t(`today.horizons.${option}`)}
        onChange={setHorizon}
      />
      {!isToday && <LoadStrip horizon={horizon} periods={periods} />}
      <AgendaFailure agenda={agenda} />
      <FailedVoiceActions />
      <NeedsYou
        key={horizon}
        items={agenda.isLoading ? undefined : listAttentionItems(agenda.items)}
        isCollapsed={!isToday}
      />
    </>
  );
  const emptyTimeline = (
    <Card>
      {agenda.isLoading ? (
        <Skeleton variant="inline" />
      ) : (
        <InlineNotice
          message={t('today.nothingPlanned')}
          action={{ label: t('today.captureSomething'), onPress: () => navigation.navigate('Capture') }}
        />
      )}
    </Card>
  );

  return (
    <Page
      title={t(`today.horizons.${selectedHorizon}`)}
      eyebrow={
        isToday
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
          <RecordList
            sections={sections}
            getKey={(item) => item.key}
            renderItem={(item) => <AgendaRow item={item} emphasis={horizon === 'year' ? 'date' : 'none'} />}
            header={header}
            empty={!isToday && emptyTimeline}
            footer={
              <>
                {INSIGHTS}
                <AreaCards part={layoutClass === 'phone' ? 'all' : 'last'} />
              </>
            }
            onRefresh={() => queryClient.invalidateQueries()}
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
