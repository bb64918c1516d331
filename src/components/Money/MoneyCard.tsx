import { useNavigation } from '@react-navigation/native';

import { isBillUrgent } from '../../domain/areas/money/billQueries';
import { loadMoneyCard } from '../../domain/areas/money/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useToday } from '../../hooks/useEnvironment';
import { AreaCard, CardRows, NothingYet } from '../Areas/AreaCard';
import { QueryContent } from '../UI/QueryContent';
import { Typography } from '../UI/Typography';
import { getOccurrenceKey, OwedRow } from './BillRows';
import { MonthTotals } from './MonthTotals';

const ROW_COUNT = 2;

/** This month's totals, and the next bills that "Needs you" does not already show. */
export function MoneyCard() {
  const today = useToday();
  const navigation = useNavigation();
  const query = useDataQuery(['money', 'card'], loadMoneyCard);
  return (
    <AreaCard area="money">
      <QueryContent query={query} variant="inline">
        {({ bills, summary }) => {
          if (summary !== null) return <Typography variant="heading">{summary}</Typography>;
          if (bills.occurrences.length === 0) {
            return <NothingYet area="money" onAdd={() => navigation.navigate('BillForm')} />;
          }
          const nextOccurrences = bills.occurrences.filter(({ dueDate }) => !isBillUrgent(dueDate, today));
          return (
            <>
              <MonthTotals overview={bills} />
              {nextOccurrences.length > 0 && (
                <CardRows>
                  {nextOccurrences.slice(0, ROW_COUNT).map((occurrence) => (
                    <OwedRow key={getOccurrenceKey(occurrence)} occurrence={occurrence} />
                  ))}
                </CardRows>
              )}
            </>
          );
        }}
      </QueryContent>
    </AreaCard>
  );
}
