import { useNavigation } from '@react-navigation/native';

import { CountdownTile } from '../../../components/Countdowns/CountdownTile';
import { AreaListPage } from '../../../components/Records/AreaListPage';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { listCountdowns, type Countdown } from '../../../domain/areas/countdowns/queries';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';

export function CountdownsScreen() {
  const { t, today } = useEnvironment();
  const navigation = useNavigation();
  const query = usePagedQuery(['countdowns', 'list'], listCountdowns);
  const getGroupTitle = ({ targetDate }: Countdown) =>
    t(targetDate < today ? 'countdowns.groups.past' : 'countdowns.groups.upcoming');
  return (
    <AreaListPage
      area="countdowns"
      query={query}
      addAction={{ label: t('countdowns.add'), onPress: () => navigation.navigate('CountdownForm') }}
      emptyMessage={t('countdowns.empty')}
      variant="cards"
      getSections={(countdowns) => groupIntoSections(countdowns, getGroupTitle)}
      getKey={(countdown) => countdown.id}
      renderItem={(countdown) => <CountdownTile countdown={countdown} />}
    />
  );
}
