import { getOccurrenceKey, PaidRow, SwipeableOwedRow } from '../../../components/Money/BillRows';
import { MonthTotals } from '../../../components/Money/MonthTotals';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { Card } from '../../../components/UI/Card';
import { Notice } from '../../../components/UI/Notice';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import type { BillOccurrence, PaidOccurrence } from '../../../domain/areas/money/billOccurrences';
import { listPaymentHistory, loadBillsOverview } from '../../../domain/areas/money/billQueries';
import { getMonthStart, type LocalDate } from '../../../domain/dates/localDate';
import { useDataQuery, usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { SectionProps } from './sectionProps';

function getGroup({ dueDate }: BillOccurrence, today: LocalDate) {
  if (dueDate < today) return 'overdue';
  return getMonthStart(dueDate) === getMonthStart(today) ? 'thisMonth' : 'later';
}

export function BillsSection({ addAction }: SectionProps) {
  const { t, today } = useEnvironment();
  const overviewQuery = useDataQuery(['money', 'bills'], loadBillsOverview);
  const historyQuery = usePagedQuery(['money', 'payments'], listPaymentHistory);
  return (
    <QueryContent query={overviewQuery}>
      {(overview) => (
        <QueryContent query={historyQuery}>
          {(history) => (
            <RecordList<BillOccurrence | PaidOccurrence>
              header={
                overview.occurrences.length + history.length > 0 && (
                  <Card>
                    <MonthTotals overview={overview} />
                  </Card>
                )
              }
              sections={[
                ...groupIntoSections(overview.occurrences, (occurrence) =>
                  t(`money.bills.groups.${getGroup(occurrence, today)}`),
                ),
                { key: 'paid', title: t('money.bills.groups.paid'), items: history },
              ]}
              getKey={getOccurrenceKey}
              renderItem={(occurrence) =>
                'payment' in occurrence ? (
                  <PaidRow occurrence={occurrence} />
                ) : (
                  <SwipeableOwedRow occurrence={occurrence} />
                )
              }
              empty={<Notice area="money" message={t('money.bills.empty')} action={addAction} />}
              onEndReached={historyQuery.loadMore}
            />
          )}
        </QueryContent>
      )}
    </QueryContent>
  );
}
