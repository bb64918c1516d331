import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../domain/areas/travel/commands';
import { listCopySources, listTripItems, listTripTasks } from '../../domain/areas/travel/queries';
import type { TripList } from '../../domain/areas/travel/schema';
import { useDataQuery } from '../../hooks/useDataQuery';
import { EmptyListCard } from '../Records/EmptyListCard';
import { OpenTaskRow } from '../Tasks/TaskRow';
import { Button } from '../UI/Button';
import { QueryContent } from '../UI/QueryContent';
import { RecordList } from '../UI/RecordList';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';
import { TripItemInput } from './TripItemInput';
import { TripItemRow } from './TripItemRow';

interface TripChecklistProps {
  trip: Trip;
  list: TripList;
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

/** The packing list or the to-dos. */
export function TripChecklist({ trip, list, header, footer }: TripChecklistProps) {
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
