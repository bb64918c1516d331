import { useNavigation } from '@react-navigation/native';

import { SalesDayRow } from '../../../components/Money/SalesDayRow';
import { SalesSummaryCards } from '../../../components/Money/SalesSummaryCards';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { Button } from '../../../components/UI/Button';
import { Notice } from '../../../components/UI/Notice';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { listSalesDays, listSalesSummaries } from '../../../domain/areas/money/sales';
import { useDataQuery, usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { capitalizeText } from '../../../utils/text';
import type { SectionProps } from './sectionProps';

export function SalesSection({ addAction, onRefresh }: SectionProps) {
  const { t, formatter } = useEnvironment();
  const navigation = useNavigation();
  const summariesQuery = useDataQuery(['money', 'salesSummaries'], listSalesSummaries);
  const daysQuery = usePagedQuery(['money', 'salesDays'], listSalesDays);
  return (
    <QueryContent query={summariesQuery}>
      {(summaries) => (
        <QueryContent query={daysQuery}>
          {(days) => (
            <RecordList
              header={summaries.length > 0 && <SalesSummaryCards summaries={summaries} />}
              sections={groupIntoSections(days, (day) =>
                capitalizeText(formatter.formatDate(day.date, 'monthWithYear')),
              )}
              getKey={(day) => day.id}
              renderItem={(day) => <SalesDayRow day={day} />}
              empty={
                <Notice
                  area="money"
                  icon="bar-chart-outline"
                  message={t('money.sales.empty')}
                  action={addAction}
                >
                  <Button
                    label={t('money.sales.import')}
                    variant="muted"
                    onPress={() => navigation.navigate('Import')}
                  />
                </Notice>
              }
              onEndReached={daysQuery.loadMore}
              onRefresh={onRefresh}
            />
          )}
        </QueryContent>
      )}
    </QueryContent>
  );
}
