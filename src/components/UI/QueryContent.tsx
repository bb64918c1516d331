import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Loadable } from '../../hooks/useDataQuery';
import { InlineNotice } from './InlineNotice';
import { useRetryAction, useSharedFailure } from './LoadFailureScope';
import { Notice } from './Notice';
import { Skeleton, type SkeletonProps } from './Skeleton';
import { Typography } from './Typography';

interface LoadFailureProps extends SkeletonProps {
  onRetry(): void;
}

function InlineFailure({ variant, onRetry }: LoadFailureProps) {
  const { t } = useTranslation();
  const action = useRetryAction(onRetry);
  const isShared = useSharedFailure({ onRetry });
  const message = t('common.loadFailedTitle');
  // A caption lies inside a control, which cannot hold a button.
  if (!isShared && variant !== 'caption') return <InlineNotice message={message} action={action} />;
  return (
    <Typography variant="caption" tone="secondaryText" accessibilityLabel={message}>
      {isShared ? '—' : message}
    </Typography>
  );
}

function PageFailure({ onRetry }: LoadFailureProps) {
  const { t } = useTranslation();
  const action = useRetryAction(onRetry);
  // With large text on a small phone the notice is taller than the page.
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Notice title={t('common.loadFailedTitle')} message={t('common.loadFailedMessage')} action={action} />
    </ScrollView>
  );
}

export function LoadFailure(props: LoadFailureProps) {
  const isInline = props.variant === 'inline' || props.variant === 'caption';
  return isInline ? <InlineFailure {...props} /> : <PageFailure {...props} />;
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

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
