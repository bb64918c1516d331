import { InsightCard } from '../../../components/Insights/InsightCard';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { Card } from '../../../components/UI/Card';
import { InlineNotice } from '../../../components/UI/InlineNotice';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { RecordList } from '../../../components/UI/RecordList';
import { Skeleton } from '../../../components/UI/Skeleton';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useInsights } from '../../../hooks/useInsights';

export function InsightsScreen() {
  const { t, formatter } = useEnvironment();
  const { insights, isLoading, hasFailure, retry } = useInsights();

  function renderEmptyState() {
    if (isLoading) return <Skeleton variant="inline" />;
    return !hasFailure && <Notice icon="bulb-outline" message={t('insights.empty')} />;
  }

  return (
    <Page title={t('insights.title')}>
      <RecordList
        variant="cards"
        header={
          hasFailure && (
            <Card>
              <InlineNotice
                message={t('insights.incomplete')}
                action={{ label: t('common.retry'), onPress: retry }}
              />
            </Card>
          )
        }
        sections={groupIntoSections(insights, ({ date }) => formatter.formatDay(date))}
        getKey={({ key }) => key}
        renderItem={(insight) => <InsightCard insight={insight} />}
        empty={renderEmptyState()}
      />
    </Page>
  );
}
