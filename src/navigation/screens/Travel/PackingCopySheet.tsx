import { useNavigation } from '@react-navigation/native';

import { EditedRecord } from '../../../components/Form/EditedRecord';
import { InlineNotice } from '../../../components/UI/InlineNotice';
import { QueryContent } from '../../../components/UI/QueryContent';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { SheetPanel } from '../../../components/UI/SheetPanel';
import { copyPackingList, type Trip } from '../../../domain/areas/travel/commands';
import { getTripRange, listCopySources } from '../../../domain/areas/travel/queries';
import { useCommit } from '../../../hooks/useCommit';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { RouteProps } from '../../routeDefinition';

function PackingCopy({ trip }: { trip: Trip }) {
  const { t, formatter } = useEnvironment();
  const navigation = useNavigation();
  const commit = useCommit();
  const query = useDataQuery(['packingSources', trip], (context) => listCopySources(context, trip));

  function copyFromTrip(source: Trip) {
    navigation.goBack();
    void commit(
      (context) => copyPackingList(context, source.id, trip.id),
      t('travel.copied', { name: source.name }),
    );
  }

  return (
    <SheetPanel title={t('travel.copyTitle')} onClose={navigation.goBack}>
      <InlineNotice message={t('travel.copyHint')} />
      <QueryContent query={query} variant="inline">
        {(sources) => (
          <RowGroup>
            {sources.map(({ trip: source, packing }) => (
              <Row
                key={source.id}
                area="travel"
                title={source.name}
                subtitle={formatter.formatDateRange(getTripRange(source))}
                detail={t('travel.itemCount', { count: packing.totalCount })}
                onPress={() => copyFromTrip(source)}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </SheetPanel>
  );
}

export function PackingCopySheet({ route }: RouteProps<'PackingCopy'>) {
  return (
    <EditedRecord collection="trip" id={route.params.tripId}>
      {(trip) => trip && <PackingCopy trip={trip} />}
    </EditedRecord>
  );
}
