import { useNavigation } from '@react-navigation/native';

import { loadPeopleOverview } from '../../domain/areas/people/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { AreaCard, CardRows, NothingYet } from '../Areas/AreaCard';
import { InlineNotice } from '../UI/InlineNotice';
import { QueryContent } from '../UI/QueryContent';
import { ReconnectRow, UpcomingDateRow } from './PersonRows';

const RECONNECT_ROW_COUNT = 2;

export function PeopleCard() {
  const { t, today } = useEnvironment();
  const navigation = useNavigation();
  const query = useDataQuery(['people', 'overview'], loadPeopleOverview);
  const count = query.data?.reconnects.length;
  return (
    <AreaCard area="people" detail={count ? t('people.reconnectCount', { count }) : undefined}>
      <QueryContent query={query} variant="inline">
        {({ personCount, reconnects, upcomingDates }) => {
          if (personCount === 0) {
            return <NothingYet area="people" onAdd={() => navigation.navigate('PersonForm')} />;
          }
          // Today's birthdays are already in "Needs you".
          const nextDate = upcomingDates.find(({ kind, date }) => kind !== 'birthday' || date > today);
          if (!nextDate && reconnects.length === 0)
            return <InlineNotice message={t('people.nothingAhead')} />;
          return (
            <CardRows>
              {nextDate && <UpcomingDateRow occurrence={nextDate} />}
              {reconnects.slice(0, RECONNECT_ROW_COUNT).map((status) => (
                <ReconnectRow key={status.person.id} status={status} />
              ))}
            </CardRows>
          );
        }}
      </QueryContent>
    </AreaCard>
  );
}
