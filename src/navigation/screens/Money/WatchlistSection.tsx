import { WatchItemRow } from '../../../components/Money/WatchItemRow';
import { Footnote } from '../../../components/UI/Footnote';
import { Notice } from '../../../components/UI/Notice';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { listWatchItems } from '../../../domain/areas/money/watchlist';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { SectionProps } from './sectionProps';

export function WatchlistSection({ addAction, onRefresh }: SectionProps) {
  const { t } = useEnvironment();
  const query = usePagedQuery(['money', 'watchlist'], listWatchItems);
  return (
    <QueryContent query={query} variant="rows">
      {(items) => (
        <RecordList
          sections={[{ key: 'watchlist', items }]}
          getKey={(item) => item.id}
          renderItem={(item) => <WatchItemRow item={item} />}
          footer={items.length > 0 && <Footnote>{t('money.watchlist.footnote')}</Footnote>}
          empty={
            <Notice
              area="money"
              icon="trending-up-outline"
              message={t('money.watchlist.empty')}
              action={addAction}
            />
          }
          onEndReached={query.loadMore}
          onRefresh={onRefresh}
        />
      )}
    </QueryContent>
  );
}
