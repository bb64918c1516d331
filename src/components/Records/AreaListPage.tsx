import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AreaKey } from '../../domain/areas/areaKeys';
import type { PagedQuery } from '../../hooks/useDataQuery';
import { Notice } from '../UI/Notice';
import { Page } from '../UI/Page';
import { QueryContent } from '../UI/QueryContent';
import { RecordList, type ListSection, type RecordListProps } from '../UI/RecordList';
import { AddButton } from './HeaderButtons';

interface AreaListPageProps<Item> extends Pick<RecordListProps<Item>, 'getKey' | 'renderItem' | 'variant'> {
  area: AreaKey;
  query: PagedQuery<Item>;
  /** In the header, and below `emptyMessage`. */
  addAction: { label: string; onPress(): void };
  emptyMessage: string;
  getSections(items: Item[]): ListSection<Item>[];
  renderHeader?(items: Item[]): ReactNode;
  toolbar?: ReactNode;
  /** A new value starts the list again from the top. */
  listKey?: string;
}

/** The screen of an area that is one paged list, with its loading, error and empty states. */
export function AreaListPage<Item>({
  area,
  query,
  addAction,
  emptyMessage,
  getSections,
  renderHeader,
  toolbar,
  listKey,
  ...listProps
}: AreaListPageProps<Item>) {
  const { t } = useTranslation();
  const skeletonVariant = renderHeader ? 'page' : (listProps.variant ?? 'rows');
  return (
    <Page title={t(`areas.${area}`)} actions={<AddButton {...addAction} />} toolbar={toolbar}>
      <QueryContent query={query} variant={skeletonVariant}>
        {(items) => (
          <RecordList
            key={listKey}
            {...listProps}
            header={renderHeader?.(items)}
            sections={getSections(items)}
            empty={items.length === 0 && <Notice area={area} message={emptyMessage} action={addAction} />}
            onEndReached={query.loadMore}
          />
        )}
      </QueryContent>
    </Page>
  );
}
