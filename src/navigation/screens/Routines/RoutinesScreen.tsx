import { useNavigation } from '@react-navigation/native';

import { AreaListPage } from '../../../components/Records/AreaListPage';
import { RoutineRow } from '../../../components/Routines/RoutineRow';
import { RoutinesSummary } from '../../../components/Routines/RoutinesSummary';
import { listRoutineHistories, type RoutineHistory } from '../../../domain/areas/routines/queries';
import { isDueOn } from '../../../domain/areas/routines/schedule';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';

export function RoutinesScreen() {
  const { t, today, firstWeekday } = useEnvironment();
  const navigation = useNavigation();
  const query = usePagedQuery(['routines', 'list'], listRoutineHistories);
  const isDue = ({ routine, logDates }: RoutineHistory) =>
    isDueOn(routine.schedule, today, { logDates, firstWeekday });

  return (
    <AreaListPage
      area="routines"
      query={query}
      addAction={{ label: t('routines.add'), onPress: () => navigation.navigate('RoutineForm') }}
      emptyMessage={t('routines.empty')}
      renderHeader={(histories) => histories.length > 0 && <RoutinesSummary />}
      getSections={(histories) => [
        { key: 'due', title: t('routines.groups.due'), items: histories.filter(isDue) },
        {
          key: 'notDue',
          title: t('routines.groups.notDue'),
          items: histories.filter((history) => !isDue(history)),
        },
      ]}
      getKey={({ routine }) => routine.id}
      renderItem={(history) => <RoutineRow {...history} />}
    />
  );
}
