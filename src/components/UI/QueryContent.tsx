import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Loadable } from '../../hooks/useDataQuery';
import { InlineNotice } from './InlineNotice';
import { Notice } from './Notice';
import { Skeleton, type SkeletonProps } from './Skeleton';

export function LoadFailure({ variant = 'page', onRetry }: SkeletonProps & { onRetry(): void }) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  if (variant === 'inline') return <InlineNotice message={t('common.loadFailedTitle')} action={action} />;
  return (
    <Notice title={t('common.loadFailedTitle')} message={t('common.loadFailedMessage')} action={action} />
  );
}

export interface QueryContentProps<Data> extends SkeletonProps {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}

/** A skeleton while loading, an error with Retry on failure, and otherwise the content. */
export function QueryContent<Data>({ query, variant, children }: QueryContentProps<Data>) {
  if (query.isError) return <LoadFailure variant={variant} onRetry={() => query.refetch()} />;
  if (query.data === undefined) return <Skeleton variant={variant} />;
  return children(query.data);
}
