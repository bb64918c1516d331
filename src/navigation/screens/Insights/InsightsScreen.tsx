import { InsightCard } from '../../../components/Insights/InsightCard';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { PartialFailure } from '../../../components/UI/LoadFailureScope';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { LoadFailure } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { Skeleton } from '../../../components/UI/Skeleton';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useInsights } from '../../../hooks/useInsights';

export function InsightsScreen() {
  const { t, formatter } = useEnvironment();
  const { insights, isLoading, hasFailure, retry } = useInsights();

  function renderBody() {
    if (insights.length === 0 && isLoading) return <Skeleton variant="cards" />;
    if (insights.length === 0 && hasFailure) return <LoadFailure onRetry={retry} />;
    return (
      <RecordList
        variant="cards"
        header={hasFailure && <PartialFailure message={t('insights.incomplete')} onRetry={retry} />}
        sections={groupIntoSections(insights, ({ date }) => formatter.formatDay(date))}
        getKey={({ key }) => key}
        renderItem={(insight) => <InsightCard insight={insight} />}
        empty={<Notice icon="bulb-outline" message={t('insights.empty')} />}
      />
    );
  }

  return <Page title={t('insights.title')}>{renderBody()}</Page>;
}
