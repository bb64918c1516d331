import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { NotesCard } from '../../../components/Records/NotesCard';
import { AwayList } from '../../../components/Travel/AwayList';
import { TripChecklist } from '../../../components/Travel/TripChecklist';
import { getTripDeletionText } from '../../../components/Travel/TripRow';
import { TripSummary } from '../../../components/Travel/TripSummary';
import { Page } from '../../../components/UI/Page';
import { SegmentedControl } from '../../../components/UI/SegmentedControl';
import { getAwayRange } from '../../../domain/areas/travel/awayAgenda';
import { TRIP_LISTS, type TripList } from '../../../domain/areas/travel/schema';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { DetailProps } from '../../routeDefinition';

type TripSection = TripList | 'away';

export function TripDetailScreen({ record: trip, child }: DetailProps<'trip'>) {
  const environment = useEnvironment();
  const { t, today } = environment;
  const navigation = useNavigation();
  const [chosenSection, setChosenSection] = useState<TripSection>(
    child?.collection === 'tripItem' ? child.list : 'packing',
  );
  const awayRange = getAwayRange(trip, today);
  const list = chosenSection === 'todo' ? 'todo' : 'packing';
  const isAwayShown = chosenSection === 'away' && awayRange !== null;

  const listProps = {
    trip,
    header: (
      <>
        <TripSummary trip={trip} title={trip.destination === trip.name ? '' : trip.destination} />
        <NotesCard text={trip.notes} />
      </>
    ),
    footer: <DeleteButton record={trip} {...getTripDeletionText(environment, trip)} />,
  };

  return (
    <Page
      title={trip.name}
      actions={<EditButton onPress={() => navigation.navigate('TripForm', { id: trip.id })} />}
      toolbar={
        <SegmentedControl<TripSection>
          accessibilityLabel={trip.name}
          options={awayRange ? [...TRIP_LISTS, 'away'] : TRIP_LISTS}
          value={isAwayShown ? 'away' : list}
          getLabel={(section) => t(`travel.sections.${section}`)}
          onChange={setChosenSection}
        />
      }
    >
      {isAwayShown ? (
        <AwayList {...listProps} range={awayRange} />
      ) : (
        <TripChecklist {...listProps} list={list} />
      )}
    </Page>
  );
}
