import { useNavigation } from '@react-navigation/native';

import { CountdownTile } from '../../../components/Countdowns/CountdownTile';
import { AddButton } from '../../../components/Records/HeaderButtons';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { Notice } from '../../../components/UI/Notice';
import { Page, PageScroll } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { listCountdowns, type Countdown } from '../../../domain/areas/countdowns/queries';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';

export function CountdownsScreen() {
  const { t, today } = useEnvironment();
  const navigation = useNavigation();
  const query = usePagedQuery(['countdowns', 'list'], listCountdowns);
  const addAction = { label: t('countdowns.add'), onPress: () => navigation.navigate('CountdownForm') };
  const getGroupTitle = ({ targetDate }: Countdown) =>
    t(targetDate < today ? 'countdowns.groups.past' : 'countdowns.groups.upcoming');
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
              sections={groupIntoSections(countdowns, getGroupTitle)}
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
