import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaFailure } from '../../../components/Agenda/AgendaFailure';
import { AgendaRow } from '../../../components/Agenda/AgendaRow';
import { LoadStrip } from '../../../components/Today/LoadStrip';
import { NeedsYou } from '../../../components/Today/NeedsYou';
import { useTimelineSections } from '../../../components/Today/useTimelineSections';
import { Card } from '../../../components/UI/Card';
import { InlineNotice } from '../../../components/UI/InlineNotice';
import { RecordList, type RecordListProps } from '../../../components/UI/RecordList';
import { Skeleton } from '../../../components/UI/Skeleton';
import { FailedVoiceActions } from '../../../components/Voice/FailedVoiceActions';
import { listAttentionItems } from '../../../domain/agenda/agendaItem';
import { buildTimeline } from '../../../domain/agenda/timeline';
import type { Horizon } from '../../../domain/dates/horizon';
import type { DateRange } from '../../../domain/dates/localDate';
import { useAgenda } from '../../../hooks/useAgenda';

function EmptyTimeline({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      {isLoading ? (
        <Skeleton variant="inline" />
      ) : (
        <InlineNotice
          message={t('today.nothingPlanned')}
          action={{ label: t('today.captureSomething'), onPress: () => navigation.navigate('Capture') }}
        />
      )}
    </Card>
  );
}

interface HorizonAgendaProps extends Pick<RecordListProps<unknown>, 'onScroll'> {
  horizon: Horizon;
  range: DateRange;
  /** Elements from the parent, which do not render again when the agenda changes. */
  header: ReactNode;
  footer: ReactNode;
}

/** Today's scrolling list: Needs you and, beyond today, the timeline. */
export function HorizonAgenda({ horizon, range, header, footer, onScroll }: HorizonAgendaProps) {
  const queryClient = useQueryClient();
  const isToday = horizon === 'today';
  const agenda = useAgenda(range);
  const isComplete = agenda.failedAreas.length === 0;
  const attentionItems = agenda.isLoading ? undefined : listAttentionItems(agenda.items);
  const periods = useMemo(
    () => (isToday ? [] : buildTimeline(agenda.items, horizon, range)),
    [agenda.items, horizon, isToday, range],
  );
  const sections = useTimelineSections(horizon, periods);

  return (
    <RecordList
      sections={sections}
      getKey={(item) => item.key}
      renderItem={(item) => <AgendaRow item={item} emphasis={horizon === 'year' ? 'date' : 'none'} />}
      header={
        <>
          {header}
          {!isToday && <LoadStrip horizon={horizon} periods={periods} />}
          <AgendaFailure agenda={agenda} />
          <FailedVoiceActions />
          {(isComplete || attentionItems?.length !== 0) && (
            <NeedsYou key={horizon} items={attentionItems} isCollapsed={!isToday} />
          )}
        </>
      }
      empty={!isToday && isComplete && <EmptyTimeline isLoading={agenda.isLoading} />}
      footer={footer}
      onRefresh={() => queryClient.invalidateQueries()}
      onScroll={onScroll}
    />
  );
}
