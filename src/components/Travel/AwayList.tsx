import type { ReactNode } from 'react';

import { selectAwayItems } from '../../domain/areas/travel/awayAgenda';
import type { Trip } from '../../domain/areas/travel/commands';
import type { DateRange } from '../../domain/dates/localDate';
import { useAgenda } from '../../hooks/useAgenda';
import { useEnvironment } from '../../hooks/useEnvironment';
import { groupBy } from '../../utils/collections';
import { capitalizeText } from '../../utils/text';
import { AgendaFailure } from '../Agenda/AgendaFailure';
import { AgendaRow } from '../Agenda/AgendaRow';
import { EmptyListCard } from '../Records/EmptyListCard';
import { RecordList } from '../UI/RecordList';
import { Skeleton } from '../UI/Skeleton';

interface AwayListProps {
  trip: Trip;
  range: DateRange;
  header: ReactNode;
  footer: ReactNode;
}

/** What falls in `range` in every other area, by day. */
export function AwayList({ trip, range, header, footer }: AwayListProps) {
  const { t, formatter } = useEnvironment();
  const agenda = useAgenda(range);
  const days = [...groupBy(selectAwayItems(agenda.items, trip, range), (item) => item.date)];
  return (
    <RecordList
      header={
        <>
          {header}
          <AgendaFailure agenda={agenda} />
        </>
      }
      sections={days.map(([date, items]) => ({
        key: date,
        title: capitalizeText(formatter.formatDate(date, 'weekday')),
        detail: formatter.formatCalendarDate(date),
        items,
      }))}
      getKey={(item) => item.key}
      renderItem={(item) => <AgendaRow item={item} />}
      empty={
        agenda.isLoading ? (
          <Skeleton variant="inline" />
        ) : (
          agenda.failedAreas.length === 0 && <EmptyListCard message={t('travel.empty.away')} />
        )
      }
      footer={footer}
    />
  );
}
