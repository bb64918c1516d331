import { loadProjectTotals } from '../../domain/areas/projects/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { Card } from '../UI/Card';
import { Columns } from '../UI/Columns';
import { Figure } from '../UI/Figure';
import { QueryContent } from '../UI/QueryContent';

export function ProjectsSummary() {
  const { t, formatter } = useEnvironment();
  const query = useDataQuery(['projects', 'totals'], loadProjectTotals);
  return (
    <Card>
      <QueryContent query={query} variant="inline">
        {({ openCount, openTaskCount }) => (
          <Columns>
            <Figure label={t('projects.openProjects')} value={formatter.formatNumber(openCount)} />
            <Figure label={t('projects.openTasks')} value={formatter.formatNumber(openTaskCount)} />
          </Columns>
        )}
      </QueryContent>
    </Card>
  );
}
