import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAwayItems } from '../../domain/areas/travel/awayAgenda';
import { listTripItems, type Trip } from '../../domain/areas/travel/commands';
import { listCopySources, listTripTasks } from '../../domain/areas/travel/queries';
import type { TripList } from '../../domain/areas/travel/schema';
import type { DateRange } from '../../domain/dates/localDate';
import { useAgenda } from '../../hooks/useAgenda';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { groupBy } from '../../utils/collections';
import { capitalizeText } from '../../utils/text';
import { AgendaFailure } from '../Agenda/AgendaFailure';
import { AgendaRow } from '../Agenda/AgendaRow';
import { OpenTaskRow } from '../Tasks/TaskRow';
import { Button } from '../UI/Button';
import { Card } from '../UI/Card';
import { InlineNotice } from '../UI/InlineNotice';
import { QueryContent } from '../UI/QueryContent';
import { RecordList } from '../UI/RecordList';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';
import { Skeleton } from '../UI/Skeleton';
import { TripItemInput } from './TripItemInput';
import { TripItemRow } from './TripItemRow';

interface TripListProps {
  trip: Trip;
  header: ReactNode;
  footer: ReactNode;
}

function CopyPackingButton({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: sources } = useDataQuery(['packingSources', trip], (context) =>
    listCopySources(context, trip),
  );
  if (!sources?.length) return null;
  return (
    <Button
      label={t('travel.copyPacking')}
      icon="copy-outline"
      variant="outlined"
      onPress={() => navigation.navigate('PackingCopy', { tripId: trip.id })}
    />
  );
}

function TripTasks({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const { data: tasks } = useDataQuery(['tripTasks', tripId], (context) => listTripTasks(context, tripId));
  if (!tasks?.length) return null;
  return (
    <Section title={t('areas.tasks')}>
      <RowGroup>
        {tasks.map((task) => (
          <OpenTaskRow key={task.id} task={task} />
        ))}
      </RowGroup>
    </Section>
  );
}

function EmptyListCard({ message }: { message: string }) {
  return (
    <Card variant="muted">
      <InlineNotice message={message} />
    </Card>
  );
}

/** The packing list or the to-dos. */
export function TripChecklist({ trip, list, header, footer }: TripListProps & { list: TripList }) {
  const { t } = useTranslation();
  const query = useDataQuery(['tripItems', trip.id], (context) => listTripItems(context, trip.id));
  const items = query.data?.filter((item) => item.list === list) ?? [];
  const sections = (['open', 'done'] as const).map((state) => {
    const stateItems = items.filter(({ isDone }) => isDone === (state === 'done'));
    return {
      key: state,
      title: t(`travel.groups.${list}.${state}`),
      detail: String(stateItems.length),
      items: stateItems,
    };
  });
  return (
    <RecordList
      header={
        <>
          {header}
          <TripItemInput tripId={trip.id} list={list} />
        </>
      }
      sections={sections}
      getKey={(item) => item.id}
      renderItem={(item) => <TripItemRow item={item} />}
      empty={
        <QueryContent query={query} variant="inline">
          {() => <EmptyListCard message={t(`travel.empty.${list}`)} />}
        </QueryContent>
      }
      footer={
        <>
          {list === 'packing' ? <CopyPackingButton trip={trip} /> : <TripTasks tripId={trip.id} />}
          {footer}
        </>
      }
    />
  );
}

/** What falls in `range` in every other area, by day. */
export function AwayList({ trip, range, header, footer }: TripListProps & { range: DateRange }) {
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
        agenda.isLoading ? <Skeleton variant="inline" /> : <EmptyListCard message={t('travel.empty.away')} />
      }
      footer={footer}
    />
  );
}
