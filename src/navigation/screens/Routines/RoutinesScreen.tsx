import { useNavigation } from '@react-navigation/native';

import { AddButton } from '../../../components/Records/HeaderButtons';
import { RoutineRow } from '../../../components/Routines/RoutineRow';
import { RoutinesSummary } from '../../../components/Routines/RoutinesSummary';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { listRoutineHistories, type RoutineHistory } from '../../../domain/areas/routines/queries';
import { isDueOn } from '../../../domain/areas/routines/schedule';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';

export function RoutinesScreen() {
  const { t, today, firstWeekday } = useEnvironment();
  const navigation = useNavigation();
  const query = usePagedQuery(['routines', 'list'], listRoutineHistories);
  const addAction = { label: t('routines.add'), onPress: () => navigation.navigate('RoutineForm') };
  const isDue = ({ routine, logDates }: RoutineHistory) =>
    isDueOn(routine.schedule, today, { logDates, firstWeekday });

  return (
    <Page title={t('areas.routines')} actions={<AddButton {...addAction} />}>
      <QueryContent query={query}>
        {(histories) => (
          <RecordList
            header={histories.length > 0 && <RoutinesSummary />}
            sections={[
              { key: 'due', title: t('routines.groups.due'), items: histories.filter(isDue) },
              {
                key: 'notDue',
                title: t('routines.groups.notDue'),
                items: histories.filter((history) => !isDue(history)),
              },
            ]}
            getKey={({ routine }) => routine.id}
            renderItem={(history) => <RoutineRow {...history} />}
            empty={<Notice area="routines" message={t('routines.empty')} action={addAction} />}
            onEndReached={query.loadMore}
          />
        )}
      </QueryContent>
    </Page>
  );
}
