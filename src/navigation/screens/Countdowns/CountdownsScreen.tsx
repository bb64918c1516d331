import { useNavigation } from '@react-navigation/native';

import { CountdownTile } from '../../../components/Countdowns/CountdownTile';
import { AddButton } from '../../../components/Records/HeaderButtons';
import { Notice } from '../../../components/UI/Notice';
import { Page, PageScroll } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { listCountdowns, type Countdown } from '../../../domain/areas/countdowns/queries';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { groupBy } from '../../../utils/collections';

export function CountdownsScreen() {
  const { t, today } = useEnvironment();
  const navigation = useNavigation();
  const query = usePagedQuery(['countdowns', 'list'], listCountdowns);
  const addAction = { label: t('countdowns.add'), onPress: () => navigation.navigate('CountdownForm') };
  const getGroup = ({ targetDate }: Countdown) => (targetDate < today ? 'past' : 'upcoming');
  return (
    <Page title={t('areas.countdowns')} actions={<AddButton {...addAction} />}>
      <QueryContent query={query}>
        {(countdowns) =>
          countdowns.length === 0 ? (
            <PageScroll>
              <Notice area="countdowns" message={t('countdowns.empty')} action={addAction} />
            </PageScroll>
          ) : (
            <RecordList
              variant="cards"
              sections={[...groupBy(countdowns, getGroup)].map(([group, items]) => ({
                key: group,
                title: t(`countdowns.groups.${group}`),
                items,
              }))}
              getKey={(countdown) => countdown.id}
              renderItem={(countdown) => <CountdownTile countdown={countdown} />}
              onEndReached={query.loadMore}
            />
          )
        }
      </QueryContent>
    </Page>
  );
}
