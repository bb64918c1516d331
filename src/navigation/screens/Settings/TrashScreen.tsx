import { useTranslation } from 'react-i18next';

import { RowAction } from '../../../components/Records/RowAction';
import { Footnote } from '../../../components/UI/Footnote';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { Row } from '../../../components/UI/Row';
import { getCollectionDefinition } from '../../../domain/records/collections';
import { listTrash, restoreWithChildren, type TrashEntry } from '../../../domain/records/deletion';
import { useCommit } from '../../../hooks/useCommit';
import { usePagedQuery } from '../../../hooks/useDataQuery';

function TrashRow({ entry }: { entry: TrashEntry }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const title = entry.description?.title ?? '';
  return (
    <Row
      area={getCollectionDefinition(entry.record.collection).area ?? undefined}
      title={title}
      subtitle={t('settings.trash.remainingDays', { count: entry.remainingDays })}
      trailingControl={
        <RowAction
          label={t('settings.trash.restore')}
          accessibilityLabel={t('settings.trash.restoreItem', { title })}
          icon="arrow-undo-outline"
          onPress={() =>
            commit((context) => restoreWithChildren(context, entry), t('settings.trash.restored'))
          }
        />
      }
    />
  );
}

export function TrashScreen() {
  const { t } = useTranslation();
  const query = usePagedQuery(['trash'], listTrash);
  return (
    <Page title={t('settings.trash.title')}>
      <QueryContent query={query} variant="rows">
        {(entries) => {
          const items = entries.filter(({ description }) => description !== null);
          return (
            <RecordList
              sections={[{ key: 'trash', items }]}
              getKey={({ record }) => record.id}
              renderItem={(entry) => <TrashRow entry={entry} />}
              header={items.length > 0 && <Footnote>{t('settings.trash.explanation')}</Footnote>}
              empty={
                <Notice
                  icon="trash-outline"
                  title={t('settings.trash.empty')}
                  message={t('settings.trash.explanation')}
                />
              }
              onEndReached={query.loadMore}
            />
          );
        }}
      </QueryContent>
    </Page>
  );
}
