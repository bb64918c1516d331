import { countFinishedByMonth } from '../../domain/areas/library/queries';
import { splitLocalDate } from '../../domain/dates/localDate';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { usePalette } from '../../theme/theme';
import { sumBy } from '../../utils/collections';
import { BarChart } from '../UI/BarChart';
import { Card } from '../UI/Card';
import { Figure } from '../UI/Figure';
import { QueryContent } from '../UI/QueryContent';

export function FinishedThisYear() {
  const { t, formatter, today } = useEnvironment();
  const color = usePalette().areas.library;
  const query = useDataQuery(['library', 'finishedByMonth'], countFinishedByMonth);
  const currentMonth = splitLocalDate(today).month;
  if (query.data?.every(({ count }) => count === 0)) return null;
  return (
    <Card>
      <QueryContent query={query} variant="inline">
        {(months) => (
          <>
            <Figure
              label={t('library.finishedThisYear')}
              value={t('library.titleCount', { count: sumBy(months, ({ count }) => count) })}
            />
            <BarChart
              values={months.map(({ count }) => count)}
              labels={months.map(({ startDate }) => formatter.formatDate(startDate, 'monthInitial'))}
              highlightedIndex={currentMonth - 1}
              color={color}
              height={48}
              accessibilityLabel={months
                .slice(0, currentMonth)
                .map(({ startDate, count }) => `${formatter.formatDate(startDate, 'month')}: ${count}`)
                .join(', ')}
            />
          </>
        )}
      </QueryContent>
    </Card>
  );
}
